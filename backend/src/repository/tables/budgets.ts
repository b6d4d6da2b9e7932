import type { CalendarMonth } from '@dueday/dates'
import type { Budget } from '@dueday/domain'

export type BudgetRow = Omit<Budget, 'categoryLimits'> & { categoryLimits: string }

/** When the spending of a user who has a budget is next held against it. */
export interface BudgetWatchRow {
  userId: string
  wakeAt: number | null
  /** The month of an alert that waits for the next day, which may be in another month. */
  heldMonth: CalendarMonth | null
}

export interface BudgetTables {
  budgets: BudgetRow
  budgetWatches: BudgetWatchRow
}
