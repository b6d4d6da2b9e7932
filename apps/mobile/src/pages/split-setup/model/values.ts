import {
  currentArrangement,
  proposedShares,
  rosterOf,
  toPercent,
  WHOLE_PERCENT,
  type SplitMethod,
  type SplitView,
} from '@dueday/domain'
import type { Money } from '@dueday/money'
import { LOCALE } from '@/shared/config/device'
import { money } from '@/shared/lib/money'

/** All as typed. Each method keeps its own text, so trying another loses nothing. */
export interface MemberValues {
  email: string
  percent: string
  fixed: string
  /** Set for those already in the split, whose address can't be edited. */
  name: string | null
}

export interface SplitValues {
  method: SplitMethod
  /** The owner is first. */
  members: MemberValues[]
  includeRunningPeriod: boolean
}

export const newMember = (email = ''): MemberValues => ({
  email,
  percent: '',
  fixed: '',
  name: null,
})

const percentFormat = new Intl.NumberFormat(LOCALE, { numberingSystem: 'latn', useGrouping: false })

export const percentText = (hundredths: number) => percentFormat.format(toPercent(hundredths))

export function weightText(method: 'percent' | 'fixed', weight: number, currency: string): string {
  return method === 'percent' ? percentText(weight) : money.input(weight, currency)
}

/** The texts that divide the whole evenly among `count` people, the owner's first. */
export function evenTexts(method: 'percent' | 'fixed', count: number, price: Money): string[] {
  const whole = method === 'percent' ? { ...price, amountMinor: WHOLE_PERCENT } : price
  const members = Array.from({ length: count }, (_, index) => ({ email: String(index), weight: 0 }))
  const shares = proposedShares({ method: 'equal', members }, '0', whole)
  return shares.map((share) => weightText(method, share, price.currency))
}

export function initialValues(
  split: SplitView | undefined,
  owner: { email: string; displayName: string },
  price: Money,
): SplitValues {
  const method = (split && currentArrangement(split)?.method) ?? 'equal'
  const members =
    split?.status === 'running'
      ? rosterOf(split, price).map(({ person, shareMinor, percent }) => ({
          email: person.email,
          name: person.name ?? person.email,
          percent: percent === null ? '' : percentFormat.format(percent),
          fixed: method === 'fixed' ? money.input(shareMinor, price.currency) : '',
        }))
      : [{ ...newMember(owner.email), name: owner.displayName }, newMember()]
  return { method, members, includeRunningPeriod: false }
}

/** The addresses in a pasted list, such as `Name <a@example.com>, b@example.com`. */
export const addressesIn = (text: string) => text.match(/[^\s,;<>"]+@[^\s,;<>"]+/g) ?? []
