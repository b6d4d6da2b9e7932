import type { Attachment } from '@dueday/api'
import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { api, queryClient, unwrap } from '@/shared/api'
import { dropCopy, keepCopy } from './local-file'
import { patientFetch } from './patient-fetch'

async function download(attachment: Attachment) {
  const bytes = await unwrap(
    api.GET('/attachments/{id}/file', {
      params: { path: { id: attachment.id } },
      parseAs: 'arrayBuffer',
      fetch: patientFetch,
    }),
  )
  return keepCopy(bytes, attachment)
}

/**
 * The address of a copy on this device, which lasts as long as the component. Viewers that fetch
 * for themselves either send no token or leave the file in a cache that outlives the session.
 */
export function useLocalCopy(attachment: Attachment) {
  const query = useQuery(
    {
      queryKey: ['attachment', attachment.id, 'copy'],
      queryFn: () => download(attachment),
      staleTime: 'static',
      gcTime: 0,
    },
    queryClient,
  )
  const uri = query.data
  useEffect(() => (uri ? () => dropCopy(uri) : undefined), [uri])
  return query
}
