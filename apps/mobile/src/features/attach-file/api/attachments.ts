import { skipToken, useQuery } from '@tanstack/react-query'
import { api, ApiError, queryClient, unwrap } from '@/shared/api'
import { syncNow } from '@/shared/store'
import type { PickedFile } from '../model/picked-file'
import { localFile } from './local-file'
import { patientFetch } from './patient-fetch'

const refresh = () => queryClient.invalidateQueries({ queryKey: ['attachments'] })

async function listAttachments(expenseId: string) {
  try {
    return (await unwrap(api.GET('/attachments', { params: { query: { expenseId } } }))).items
  } catch (error) {
    // An expense that has not synced yet has no files.
    if (error instanceof ApiError && error.status === 404) return []
    throw error
  }
}

export function useAttachments(expenseId: string | undefined) {
  const queryFn = expenseId ? () => listAttachments(expenseId) : skipToken
  return useQuery({ queryKey: ['attachments', expenseId], queryFn }, queryClient)
}

async function upload(expenseId: string, { uri, ...described }: PickedFile) {
  const form = new FormData()
  form.append('file', await localFile(uri))
  await unwrap(
    api.POST('/attachments', {
      params: { query: { expenseId, ...described } },
      body: { file: uri },
      bodySerializer: () => form,
      fetch: patientFetch,
    }),
  )
}

/** Stops at the first failure. `onProgress` gets the files that are still to be sent. */
export async function uploadAttachments(
  expenseId: string,
  files: PickedFile[],
  onProgress?: (left: PickedFile[]) => void,
) {
  // The server must have the expense before its files.
  await syncNow()
  for (const [index, file] of files.entries()) {
    await upload(expenseId, file)
    await refresh()
    onProgress?.(files.slice(index + 1))
  }
}

export async function deleteAttachment(id: string) {
  await unwrap(api.DELETE('/attachments/{id}', { params: { path: { id } } }))
  await refresh()
}
