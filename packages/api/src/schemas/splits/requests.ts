import {
  MAX_SPLIT_PEOPLE,
  parsePercent,
  SPLIT_METHODS,
  unassigned,
  type Proposal,
} from '@dueday/domain'
import { en } from '@dueday/i18n'
import { formatAmount, MAX_AMOUNT_MINOR, type Money } from '@dueday/money'
import { z } from 'zod'
import { currencySchema, emailSchema, idSchema, listSchema, wholeNumberSchema } from '../common'

const messages = en.splits.problems

const memberSchema = z.object({
  email: emailSchema,
  percent: z
    .number({ error: messages.percent })
    .refine((percent) => parsePercent(String(percent)) !== null, messages.percent)
    .nullish(),
  shareMinor: wholeNumberSchema(0, MAX_AMOUNT_MINOR).nullish(),
})

const tooMany = messages.tooManyPeople.replace('{{max}}', String(MAX_SPLIT_PEOPLE))

export const splitChangeSchema = z.object({
  expenseId: idSchema.optional(),
  method: z.enum(SPLIT_METHODS),
  members: listSchema(memberSchema, MAX_SPLIT_PEOPLE, tooMany),
  includeRunningPeriod: z.boolean().optional(),
  /** The version that the change was made from. If the split has moved on, it is refused. */
  version: z.int().optional(),
})
export type SplitChange = z.output<typeof splitChangeSchema>

export const newSplitSchema = splitChangeSchema
  .omit({ version: true })
  .extend({ expenseId: idSchema })
export type NewSplit = z.output<typeof newSplitSchema>

export function toProposal({ method, members }: SplitChange): Proposal {
  const weightOf = ({ percent, shareMinor }: SplitChange['members'][number]) =>
    ({ equal: 0, percent: parsePercent(String(percent)), fixed: shareMinor })[method] ?? 0
  return { method, members: members.map((one) => ({ email: one.email, weight: weightOf(one) })) }
}

interface Setting {
  ownerEmail: string
  price: Money
  isNew: boolean
  locale: string
}

/** The rules that span members, as a message for each field at fault. */
export function splitProblems(change: SplitChange, setting: Setting): Record<string, string> {
  const { method, members } = change
  const { amountMinor, currency } = setting.price
  const problems: Record<string, string> = {}
  const emails = members.map(({ email }) => email)

  for (const [index, { email, percent, shareMinor }] of members.entries()) {
    const field = `members.${index}`
    if (emails.indexOf(email) < index) problems[`${field}.email`] = messages.sameAddress
    if (method === 'percent' && typeof percent !== 'number') {
      problems[`${field}.percent`] = messages.percent
    }
    if (method === 'fixed' && typeof shareMinor !== 'number') {
      problems[`${field}.shareMinor`] = messages.share
    }
  }

  if (!emails.includes(setting.ownerEmail)) problems.members = messages.ownerMissing
  else if (setting.isNew && members.length < 2) problems.members = messages.nobodyElse
  else if (unassigned(toProposal(change), setting.price) !== 0) {
    const total =
      method === 'percent' ? '100%' : formatAmount(amountMinor, currency, setting.locale)
    problems.members = messages.total.replace('{{total}}', total)
  }
  return problems
}

/** Without a token, the answer is to the invitation that reached the caller's verified address. */
export const invitationAnswerSchema = z
  .object({ token: z.string().min(1).max(200).optional() })
  .nullish()

export const splitMemberSchema = z.object({ email: emailSchema })

export const sharePaymentPutSchema = z.object({
  paid: z.boolean(),
  email: emailSchema.optional(),
  /** The owner lets the share go, with `paid` true. */
  waived: z.boolean().optional(),
})
export type SharePaymentPut = z.output<typeof sharePaymentPutSchema>

export const balanceSettlementSchema = z.object({
  email: emailSchema.optional(),
  currency: currencySchema,
  /** The balance that the caller saw, so that nothing which came since is settled unseen. */
  amountMinor: z.int(),
  waived: z.boolean().optional(),
})
export type BalanceSettlement = z.output<typeof balanceSettlementSchema>
