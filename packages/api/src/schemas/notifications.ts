import { ALERT_TOPICS, ALERT_TYPES } from '@dueday/domain'
import { z } from 'zod'
import { idSchema, instantSchema, listSchema, MAX_PAGE_SIZE } from './common'

export const notificationSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    type: z.enum(ALERT_TYPES),
    topic: z.enum(ALERT_TOPICS),
    refId: z.string(),
    /** The occasions that it covers. */
    keys: z.array(z.string()),
    message: z.string(),
    params: z.record(z.string(), z.union([z.string(), z.number()])),
    sentAt: instantSchema,
    read: z.boolean(),
  })
  .meta({ id: 'Notification' })
export type Notification = z.output<typeof notificationSchema>

export const notificationIdsSchema = z.object({ ids: listSchema(idSchema, MAX_PAGE_SIZE) })
