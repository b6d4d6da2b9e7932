import { CATEGORIES, CYCLES, SPLIT_METHODS } from '@dueday/domain'
import { z } from 'zod'
import { dateSchema, instantSchema, moneySchema } from '../common'

const personSchema = z.object({
  userId: z.string().nullable(),
  email: z.string(),
  displayName: z.string().nullable(),
  paidForDueDate: dateSchema.nullable(),
  /** What they owe the owner, in each currency. Negative where the owner owes them. */
  balance: z.array(moneySchema),
})

const billSchema = moneySchema.extend({
  name: z.string(),
  category: z.enum(CATEGORIES),
  cycle: z.enum(CYCLES),
  customDays: z.int().nullable(),
  /** The first due date on or after today. */
  nextDueDate: dateSchema.nullable(),
})

export const splitSchema = billSchema
  .extend({
    id: z.string(),
    expenseId: z.string(),
    ownerId: z.string(),
    method: z.enum(SPLIT_METHODS),
    version: z.int(),
    ended: z.boolean(),
    members: z.array(
      personSchema.extend({
        shareMinor: z.int(),
        percent: z.number().nullable(),
        inviteState: z.enum(['invited', 'accepted', 'declined']),
        /** For the owner alone, until the invitation is answered. */
        inviteUrl: z.string().nullable(),
      }),
    ),
    formerMembers: z.array(personSchema),
    mailsInvitations: z.boolean(),
  })
  .meta({ id: 'Split' })
export type SplitSummary = z.output<typeof splitSchema>

export const sharePaymentSchema = z
  .object({
    dueDate: dateSchema,
    email: z.string(),
    shareMinor: z.int(),
    currency: z.string(),
    paidAt: instantSchema.nullable(),
    paidMinor: z.int(),
    waivedMinor: z.int(),
    owedMinor: z.int(),
  })
  .meta({ id: 'SharePayment' })
export type SharePayment = z.output<typeof sharePaymentSchema>

/** What the holder of a link is shown before answering. */
export const invitationSchema = billSchema
  .extend({
    ownerName: z.string(),
    ownerEmail: z.string(),
    email: z.string(),
    people: z.int(),
    shareMinor: z.int(),
    /** Their shares of dates that have come already. */
    owed: z.array(moneySchema),
  })
  .meta({ id: 'Invitation' })
export type Invitation = z.output<typeof invitationSchema>
