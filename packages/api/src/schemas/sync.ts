import { PAYMENT_STATES } from '@dueday/domain'
import { z } from 'zod'
import { MAX_EDITS_PER_SYNC } from '../limits'
import { userSchema } from './accounts'
import { payerSubscriptionSchema } from './billing'
import { budgetSchema } from './budgets'
import { amountSchema, dateSchema, errorSchema, idSchema, listSchema } from './common'
import { expenseFieldsSchema, expenseRecordSchema } from './expenses'
import { notificationIdsSchema, notificationSchema } from './notifications'
import { splitViewSchema } from './splits'

/** Every kind of record that a phone keeps. */
export const syncedRecordSchemas = {
  user: userSchema,
  expense: expenseRecordSchema,
  notification: notificationSchema,
  split: splitViewSchema,
  subscription: payerSubscriptionSchema,
  budget: budgetSchema,
}
export type RecordKind = keyof typeof syncedRecordSchemas
export type SyncedRecords = { [Kind in RecordKind]: z.output<(typeof syncedRecordSchemas)[Kind]> }

/** Over fifty years of a daily bill, and about as many as one request has room for. */
const MAX_DATES_PER_MARK = 20_000

const editSchema = z.object({
  /** Makes a repeat harmless. */
  id: idSchema,
  /** When it was made, in epoch milliseconds, by the same clock as `sentAt`. */
  at: z.int(),
  /** The server's `now` at the last sync before it was made. */
  notBefore: z.int().optional(),
})
const expenseEditSchema = editSchema.extend({ expenseId: idSchema })

export const queuedEditSchema = z.discriminatedUnion('kind', [
  expenseEditSchema.extend({ kind: z.literal('create'), fields: expenseFieldsSchema }),
  expenseEditSchema.extend({
    kind: z.literal('change'),
    fields: expenseFieldsSchema.partial(),
    correction: z.boolean().optional(),
  }),
  expenseEditSchema.extend({
    kind: z.literal('mark'),
    dates: listSchema(
      z.object({
        dueDate: dateSchema,
        state: z.enum(PAYMENT_STATES).optional(),
        amountMinor: amountSchema.optional(),
      }),
      MAX_DATES_PER_MARK,
    ),
  }),
  expenseEditSchema.extend({ kind: z.literal('delete') }),
  editSchema.extend({ kind: z.literal('read'), ...notificationIdsSchema.shape }),
])
export type QueuedEdit = z.output<typeof queuedEditSchema>

export const syncRequestSchema = z.object({
  cursor: z.int().min(0),
  /** The device's clock as it sends, from which the server corrects each edit's `at`. */
  sentAt: z.int(),
  /** Each is checked by itself, so that a bad one holds up no other. */
  edits: listSchema(z.looseObject({ id: idSchema }), MAX_EDITS_PER_SYNC),
})
export type SyncRequest = z.output<typeof syncRequestSchema>

function changesSchema<Item extends z.ZodType>(record: Item) {
  return z.object({ saved: z.array(record), removed: z.array(z.string()) }).optional()
}

export const syncResponseSchema = z.object({
  now: z.int(),
  /** Every other edit of the request has been applied. */
  refused: z.array(z.object({ id: z.string(), error: errorSchema })),
  changes: z.object({
    user: changesSchema(syncedRecordSchemas.user),
    expense: changesSchema(syncedRecordSchemas.expense),
    notification: changesSchema(syncedRecordSchemas.notification),
    split: changesSchema(syncedRecordSchemas.split),
    subscription: changesSchema(syncedRecordSchemas.subscription),
    budget: changesSchema(syncedRecordSchemas.budget),
  }),
  cursor: z.int(),
  /** More changes wait behind `cursor`. */
  more: z.boolean(),
  /** The cursor could not be followed: these changes replace all that the device holds. */
  reset: z.boolean().optional(),
})
export type SyncResponse = z.output<typeof syncResponseSchema>
