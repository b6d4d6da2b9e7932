import { monthRange, type CalendarDate, type CalendarMonth } from '@dueday/dates'
import { totalsByCurrency, type Money } from '@dueday/money'
import type { Entry } from '../entries'
import { CATEGORIES, type Category } from '../expenses'
import { entriesIn, type PersonalData } from '../personal'

export interface Budget {
  id: string
  ownerId: string
  month: CalendarMonth
  currency: string
  totalLimitMinor: number
  categoryLimits: Partial<Record<Category, number>>
}

export type BudgetScope = Category | 'total'

export interface Spending {
  /** All of the month's due dates, paid or not. */
  projectedMinor: number
  paidMinor: number
}

export interface LimitUse extends Spending {
  scope: BudgetScope
  limitMinor: number
}

export interface MonthSpending {
  byScope: Record<BudgetScope, Spending>
  /** What falls due in other currencies, which no limit counts. */
  uncounted: Money[]
}

export const BUDGET_SCOPES: readonly BudgetScope[] = ['total', ...CATEGORIES]

/** The month's own budget, or else the latest earlier one. */
export function budgetFor(budgets: Budget[], month: CalendarMonth): Budget | undefined {
  let latest: Budget | undefined
  for (const budget of budgets) {
    if (budget.month <= month && (!latest || budget.month > latest.month)) latest = budget
  }
  return latest
}

/** The user's own part of some entries. */
export function spendingOf(entries: Entry[], currency: string): MonthSpending {
  const byScope = Object.fromEntries(
    BUDGET_SCOPES.map((scope) => [scope, { projectedMinor: 0, paidMinor: 0 }]),
  ) as MonthSpending['byScope']
  const foreign: Money[] = []
  const count = (spending: Spending, { ownMinor, state }: Entry) => {
    spending.projectedMinor += ownMinor
    if (state === 'paid') spending.paidMinor += ownMinor
  }
  for (const entry of entries) {
    if (entry.currency === currency) {
      count(byScope.total, entry)
      count(byScope[entry.category], entry)
    } else foreign.push({ amountMinor: entry.ownMinor, currency: entry.currency })
  }
  return { byScope, uncounted: totalsByCurrency(foreign) }
}

/** The user's own part of what falls due in a month. */
export function spendingIn(
  data: PersonalData,
  month: CalendarMonth,
  currency: string,
  today: CalendarDate,
): MonthSpending {
  return spendingOf(entriesIn(data, monthRange(month), today), currency)
}

export function limitOf(budget: Budget, scope: BudgetScope): number | undefined {
  return scope === 'total' ? budget.totalLimitMinor : budget.categoryLimits[scope]
}

/** Each limit that the budget sets, the total first. */
export function limitUses(budget: Budget, { byScope }: MonthSpending): LimitUse[] {
  return BUDGET_SCOPES.flatMap((scope) => {
    const limitMinor = limitOf(budget, scope)
    return limitMinor === undefined ? [] : { scope, limitMinor, ...byScope[scope] }
  })
}

export function isOverLimit({ projectedMinor, limitMinor }: LimitUse): boolean {
  return projectedMinor > limitMinor
}
