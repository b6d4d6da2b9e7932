import { addDays, FIRST_DATE, laterDate, type CalendarDate } from '@dueday/dates'
import { dateAfter, sooner } from '../date-order'
import { dueDateOn } from './due-dates'
import type { Expense } from './expense'
import { scheduledDates } from './schedule'
import type { DueDate } from './settlement'
import { changeAfter, valueOn } from './terms'

/** The first scheduled date after `day` that auto-pay has covered. */
function autoPaidAfter({ addedOn, terms }: Expense, day: CalendarDate, today: CalendarDate) {
  let from: CalendarDate | undefined = laterDate(addedOn, addDays(day, 1))
  while (from !== undefined && from < today) {
    const end = changeAfter(terms.autoPay, from)
    if (valueOn(terms.autoPay, from)) {
      const date = scheduledDates(terms, from, addDays(sooner(today, end), -1)).next().value
      if (date) return date
    }
    from = end
  }
  return undefined
}

/**
 * The first `count` dates after `after` that have a payment record: marked, corrected or paid
 * automatically. The dates between them are not visited.
 */
export function recordedDueDatesAfter(
  expense: Expense,
  today: CalendarDate,
  count: number,
  after = addDays(FIRST_DATE, -1),
): DueDate[] {
  const recorded: DueDate[] = []
  let day = after
  let autoPaid = autoPaidAfter(expense, day, today)
  while (recorded.length < count) {
    const touched = sooner(dateAfter(expense.marks, day), dateAfter(expense.corrections, day))
    const date = sooner(touched, autoPaid)
    if (date === undefined) break
    const due = dueDateOn(expense, date, today)
    if (due) recorded.push(due)
    if (date === autoPaid) autoPaid = autoPaidAfter(expense, date, today)
    day = date
  }
  return recorded
}
