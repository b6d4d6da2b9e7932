import type { Attachment } from '@dueday/api'
import { useQuery } from '@tanstack/react-query'
import { useCallback } from 'react'
import { api, unwrap } from '@/shared/api'
import { QueryState } from '@/shared/ui/query-state'

const FILL = { width: '100%', height: '100%', border: 0, objectFit: 'contain' } as const

/** A browser sends no token with a `src`, so the bytes are fetched first. */
export function FileView({ id, name, mime }: Attachment) {
  const query = useQuery({
    queryKey: ['attachment', id, 'file'],
    queryFn: () =>
      unwrap(api.GET('/attachments/{id}/file', { params: { path: { id } }, parseAs: 'blob' })),
    staleTime: Infinity,
    gcTime: 0,
  })
  const blob = query.data
  const show = useCallback(
    (element: HTMLIFrameElement | HTMLImageElement | null) => {
      if (!element || !blob) return undefined
      const url = URL.createObjectURL(blob)
      element.src = url
      return () => URL.revokeObjectURL(url)
    },
    [blob],
  )
  return (
    <QueryState query={query}>
      {() =>
        mime === 'application/pdf' ? (
          <iframe ref={show} title={name} style={FILL} />
        ) : (
          <img ref={show} alt={name} style={FILL} />
        )
      }
    </QueryState>
  )
}
