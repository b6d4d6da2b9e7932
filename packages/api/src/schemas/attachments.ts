import { en } from '@dueday/i18n'
import { z } from 'zod'
import { idSchema, textSchema } from './common'

export const MAX_ATTACHMENT_BYTES = 10 * 1024 * 1024
export const MAX_ATTACHMENTS = 5

const kindSchema = z.enum(['photo', 'file'])

export const attachmentSchema = z
  .object({
    id: z.string(),
    ownerId: z.string(),
    expenseId: z.string(),
    name: z.string(),
    kind: kindSchema,
    mime: z.enum(['image/jpeg', 'image/png', 'application/pdf']),
    sizeBytes: z.int(),
    storageKey: z.string(),
  })
  .meta({ id: 'Attachment' })
export type Attachment = z.output<typeof attachmentSchema>

export const attachmentListQuerySchema = z.object({ expenseId: idSchema })

export const attachmentNameSchema = textSchema(255).min(1, en.attachments.errors.no_name)

export const uploadQuerySchema = attachmentListQuerySchema.extend({
  /** Chosen by the client, so that an upload sent twice is stored once. */
  id: idSchema.optional(),
  /** Overrides the part's file name, which clients escape in different ways. */
  name: attachmentNameSchema.optional(),
  kind: kindSchema.default('file'),
})
export type UploadQuery = z.output<typeof uploadQuerySchema>
