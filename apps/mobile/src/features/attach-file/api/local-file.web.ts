import type { Attachment } from '@dueday/api'

export const localFile = async (uri: string): Promise<Blob> => (await fetch(uri)).blob()

export const keepCopy = (bytes: ArrayBuffer, { mime }: Attachment) =>
  URL.createObjectURL(new Blob([bytes], { type: mime }))

export const dropCopy = (uri: string) => URL.revokeObjectURL(uri)
