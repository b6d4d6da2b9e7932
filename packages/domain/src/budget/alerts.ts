import type { CalendarMonth } from '@dueday/dates'
import type { Alert } from '../alerts'
import type { Entry } from '../entries'
import { isOverLimit, limitUses, spendingOf, type Budget } from './budget'

/** The alerts that a month has earned so far. The two of one limit share a slot, earlier first. */
export function budgetAlerts(budget: Budget, month: CalendarMonth, entries: Entry[]): Alert[] {
  const tracked = entries.filter(({ isHistory }) => !isHistory)
  const recorded = spendingOf(tracked, budget.currency).byScope
  return limitUses(budget, spendingOf(entries, budget.currency)).flatMap((use) => {
    const { scope, ...amounts } = use
    const item = `${month}:${scope}`
    const alert = (stage: 'Exceeded' | 'Spent'): Alert => ({
      type: 'over_budget',
      topic: 'budget',
      refId: budget.id,
      item,
      key: `over_budget:${item}:${stage}`,
      message: `${scope === 'total' ? 'budget' : 'categoryBudget'}${stage}`,
      params: { ...amounts, scope, month, currency: budget.currency },
    })
    return [
      ...(isOverLimit(use) ? [alert('Exceeded')] : []),
      ...(recorded[scope].paidMinor >= use.limitMinor ? [alert('Spent')] : []),
    ]
  })
}
