import type { Attachment } from '@dueday/api'
import { File, Paths } from 'expo-file-system'

export const localFile = async (uri: string): Promise<Blob> => new File(uri)

/** Puts downloaded bytes where a viewer can read them, and gives their address. */
export function keepCopy(bytes: ArrayBuffer, { id, mime }: Attachment): string {
  const file = new File(Paths.cache, `${id}.${mime.split('/')[1]}`)
  file.write(new Uint8Array(bytes))
  return file.uri
}

export function dropCopy(uri: string) {
  const file = new File(uri)
  // The system empties the cache when it needs room.
  if (file.exists) file.delete()
}
