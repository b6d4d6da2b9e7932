import { addDays, type CalendarDate } from '@dueday/dates'
import { dueDatesIn, trackedFrom, type DueDate, type Expense } from '@dueday/domain'

/** The overdue dates, oldest first. */
export function backlogOf(expense: Expense, today: CalendarDate): DueDate[] {
  const range = { from: trackedFrom(expense), through: addDays(today, -1) }
  return dueDatesIn(expense, range, today).filter(({ state }) => state === 'due')
}
