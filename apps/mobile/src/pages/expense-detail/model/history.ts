import { addDays, FIRST_DATE, laterDate, type CalendarDate } from '@dueday/dates'
import { dueDatesIn, type DueDate, type Expense } from '@dueday/domain'

/**
 * The latest `count` dates that are paid or skipped, newest first. It looks back in growing steps,
 * since a daily bill from 1970 has 20,000 of them.
 */
export function settledDates(expense: Expense, today: CalendarDate, count: number): DueDate[] {
  const through = Object.keys(expense.marks).reduce(laterDate, today)
  for (let days = 366; ; days *= 4) {
    const from = laterDate(addDays(today, -days), FIRST_DATE)
    const dates = dueDatesIn(expense, { from, through }, today)
    const settled = dates.filter(({ state }) => state !== 'due')
    if (settled.length >= count || from === FIRST_DATE) return settled.slice(-count).reverse()
  }
}
