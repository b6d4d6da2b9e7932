import { scaleAmount } from '@dueday/money'
import type { Commitment } from '../entries'
import { CATEGORIES, monthlyEquivalent, type Category } from '../expenses'

export interface CategoryCost {
  category: Category
  amountMinor: number
  /** Of the total, rounded to a whole number. */
  percent: number
}

export interface MonthlyCost extends Commitment {
  monthlyMinor: number
}

export interface MonthlyCosts {
  totalMinor: number
  /** Dearest first, without the empty ones. */
  categories: CategoryCost[]
  /** What is paid in other currencies, by currency and then dearest first. Nothing is converted. */
  foreign: MonthlyCost[]
}

const sumOf = (costs: MonthlyCost[]) => costs.reduce((sum, cost) => sum + cost.monthlyMinor, 0)

/** The monthly equivalent of the user's own part of all that is running. A trial counts at its coming price. */
export function monthlyCosts(commitments: Commitment[], currency: string): MonthlyCosts {
  const costs = commitments
    .filter(({ status }) => status === 'active' || status === 'trial')
    .map((each) => ({ ...each, monthlyMinor: monthlyEquivalent(each.ownMinor, each) }))
  const counted = costs.filter((cost) => cost.currency === currency)
  const totalMinor = sumOf(counted)
  const categories = CATEGORIES.flatMap((category) => {
    const amountMinor = sumOf(counted.filter((cost) => cost.category === category))
    if (amountMinor === 0) return []
    return { category, amountMinor, percent: scaleAmount(amountMinor, 100, totalMinor, 'half-up') }
  })
  return {
    totalMinor,
    categories: categories.sort((a, b) => b.amountMinor - a.amountMinor),
    foreign: costs
      .filter((cost) => cost.currency !== currency)
      .sort((a, b) =>
        a.currency === b.currency
          ? b.monthlyMinor - a.monthlyMinor
          : a.currency < b.currency
            ? -1
            : 1,
      ),
  }
}
