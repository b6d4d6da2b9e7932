import { attachmentSchema, MAX_ATTACHMENT_BYTES, type Attachment } from '@dueday/api'
import { en } from '@dueday/i18n'
import { fileTypeFromBuffer } from 'file-type'
import { Refusal, type RefusalKind } from '../refusal'

export type Content = { bytes: Buffer; mime: Attachment['mime'] }

export function fileRefusal(kind: RefusalKind, code: keyof typeof en.attachments.errors) {
  return new Refusal(kind, code, en.attachments.errors[code])
}

/** Reads no further than the limit, and judges the type by the bytes alone. */
export async function readContent(stream: AsyncIterable<Buffer>): Promise<Content> {
  const chunks: Buffer[] = []
  let size = 0
  for await (const chunk of stream) {
    size += chunk.length
    if (size > MAX_ATTACHMENT_BYTES) throw fileRefusal('too_large', 'too_large')
    chunks.push(chunk)
  }
  if (size === 0) throw fileRefusal('invalid', 'empty_file')

  const bytes = Buffer.concat(chunks)
  const type = await fileTypeFromBuffer(bytes).catch(() => undefined)
  const { data: mime } = attachmentSchema.shape.mime.safeParse(type?.mime)
  if (!mime) throw fileRefusal('invalid', 'unsupported_type')
  return { bytes, mime }
}
