import { SEAT_STATES, SPLIT_METHODS, type SplitView } from '@dueday/domain'
import { z } from 'zod'
import { moneySchema } from '../common'
import { expenseRecordSchema } from '../expenses'

const arrangementSchema = z.object({
  method: z.enum(SPLIT_METHODS),
  parts: z.array(z.object({ seat: z.int(), weight: z.int() })),
  price: moneySchema,
})

const seatSchema = z.object({
  id: z.int(),
  email: z.string(),
  userId: z.string().nullable(),
  name: z.string().nullable(),
  state: z.enum(SEAT_STATES),
  joined: z.boolean(),
  nudgedOn: z.string().nullable(),
  inviteUrl: z.string().nullable(),
})

const transferSchema = moneySchema.extend({
  seat: z.int(),
  kind: z.enum(['paid', 'waived']),
  at: z.int(),
})

/** A split with its history, as sync carries it. */
export const splitViewSchema = z
  .object({
    id: z.string(),
    expenseId: z.string(),
    ownerId: z.string(),
    timeZone: z.string(),
    version: z.int(),
    status: z.enum(['running', 'ended', 'deleted']),
    bill: expenseRecordSchema.omit({ id: true, note: true, stamps: true }),
    seats: z.array(seatSchema),
    arrangements: z.array(
      z.object({ from: z.string(), arrangement: arrangementSchema.nullable() }),
    ),
    kept: z.record(z.string(), arrangementSchema),
    transfers: z.record(z.string(), z.array(transferSchema)),
    mailsInvitations: z.boolean(),
  })
  .meta({ id: 'SplitRecord' }) satisfies z.ZodType<SplitView>
