import type { CalendarMonth } from '@dueday/dates'
import type { Budget } from '@dueday/domain'

export type BudgetRow = Omit<Budget, 'categoryLimits'> & { categoryLimits: string }

/** When the spending of a user who has a budget is next held against it. */
export interface BudgetWatchRow {
  userId: string
  wakeAt: number | null
  /** The month to look at again besides the present one: that of the last look, or of a waiting alert. */
  heldMonth: CalendarMonth | null
}

export interface BudgetTables {
  budgets: BudgetRow
  budgetWatches: BudgetWatchRow
}
