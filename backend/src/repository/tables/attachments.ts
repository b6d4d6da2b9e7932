import type { Attachment } from '@dueday/api'

export interface AttachmentTables {
  attachments: Attachment
  /** The local file store. */
  storedFiles: { key: string; bytes: Buffer }
}
