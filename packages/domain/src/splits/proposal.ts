import { toAsciiDigits, type Money } from '@dueday/money'
import { divide, sumOf, WHOLE_PERCENT } from './shares'
import type { SplitMethod } from './split'

/** What an owner asks for: the whole list of people, themselves included. */
export interface Proposal {
  method: SplitMethod
  members: { email: string; weight: number }[]
}

/** What is left to assign, negative if too much is. Equal shares always add up. */
export function unassigned({ method, members }: Proposal, price: Money): number {
  if (method === 'equal') return 0
  const whole = method === 'percent' ? WHOLE_PERCENT : price.amountMinor
  return whole - sumOf(members.map(({ weight }) => weight))
}

/** The share of each member, in their order. While they don't add up, each is its own weight's. */
export function proposedShares(proposal: Proposal, ownerEmail: string, price: Money): number[] {
  const { method, members } = proposal
  if (method === 'fixed') return members.map(({ weight }) => weight)
  const addsUp = unassigned(proposal, price) === 0
  const parts = members.map(({ weight }, index) => ({ seat: index + 1, weight }))
  const holdsRest = (index: number) => addsUp && members[index]?.email === ownerEmail
  const others = parts.filter((_, index) => !holdsRest(index))
  const shares = divide({ method, parts: others, price }, price)
  return parts.map(({ seat }, index) => shares.get(holdsRest(index) ? 0 : seat) ?? 0)
}

/** Hundredths of a percentage as people type it (`33,33 %`), read without a float. */
export function parsePercent(typed: string): number | null {
  const text = toAsciiDigits(typed).replace(/[\s%٪]/g, '')
  const [, whole, fraction = ''] = /^(\d{0,3})(?:[.,٫](\d{0,2})0*)?$/.exec(text) ?? []
  if (!whole && !fraction) return null
  const hundredths = Number(whole + fraction.padEnd(2, '0'))
  return hundredths <= WHOLE_PERCENT ? hundredths : null
}

export const toPercent = (hundredths: number) => hundredths / 100
