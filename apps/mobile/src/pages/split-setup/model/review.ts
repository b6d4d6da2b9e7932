import { emailSchema, splitProblems, toProposal, type SplitChange } from '@dueday/api'
import { parsePercent, proposedShares, toPercent, unassigned } from '@dueday/domain'
import type { Money } from '@dueday/money'
import { LOCALE } from '@/shared/config/device'
import { readAmount } from '@/shared/lib/money'
import type { MemberValues, SplitValues } from './values'

export interface MemberReview {
  /** `null` for a row that is still blank, which is left out. */
  shareMinor: number | null
  emailError?: string
  weightError?: string
}

export interface Review {
  change: SplitChange
  members: MemberReview[]
  /** What is left to assign, in the method's own unit. */
  left: number
  /** Why it can't be saved yet. */
  reason: string | null
}

function readMember(values: MemberValues, method: SplitValues['method'], currency: string) {
  const address = emailSchema.safeParse(values.email)
  const email = address.data ?? values.email
  const emailError = address.error?.issues[0]?.message
  if (method === 'equal') return { member: { email }, emailError }
  if (method === 'percent') {
    const hundredths = parsePercent(values.percent)
    return {
      member: { email, percent: hundredths === null ? null : toPercent(hundredths) },
      emailError,
    }
  }
  const amount = readAmount(values.fixed, currency, { allowZero: true })
  const member = { email, shareMinor: amount.ok ? amount.amountMinor : null }
  return { member, emailError, weightError: amount.ok ? undefined : amount.message }
}

/** Reads the form as it is typed, by the same rules as the server will. */
export function reviewSplit(values: SplitValues, price: Money, isNew: boolean): Review {
  const { method, includeRunningPeriod } = values
  const rows = values.members.filter(
    (row) => row.email.trim() !== '' || (method !== 'equal' && row[method].trim() !== ''),
  )
  const readings = rows.map((row) => readMember(row, method, price.currency))
  const change = { method, includeRunningPeriod, members: readings.map(({ member }) => member) }
  const ownerEmail = change.members[0]?.email ?? ''
  const problems = splitProblems(change, { ownerEmail, price, isNew, locale: LOCALE })
  const proposal = toProposal(change)
  const shares = proposedShares(proposal, ownerEmail, price)

  const members = values.members.map((row): MemberReview => {
    const index = rows.indexOf(row)
    return {
      shareMinor: shares[index] ?? null,
      emailError: readings[index]?.emailError ?? problems[`members.${index}.email`],
      weightError: readings[index]?.weightError ?? problems[`members.${index}.percent`],
    }
  })
  const fieldError = members.map((one) => one.emailError ?? one.weightError).find(Boolean)
  const reason = problems.members ?? fieldError ?? null
  return { change, members, left: unassigned(proposal, price), reason }
}
