import { LAST_DATE, type CalendarDate, type DateRange } from '@dueday/dates'
import { datesOf, placeOf, sooner } from '../date-order'
import type { Expense } from './expense'
import { scheduledDates } from './schedule'
import { describeDate, isMonthPaid, type DueDate } from './settlement'

/**
 * Turns terms and marks into due dates with amounts, in order from `from` on. Everything that shows,
 * sums or reminds of a bill reads from here. It is lazy: stop when you have enough.
 */
export function* dueDatesFrom(
  expense: Expense,
  from: CalendarDate,
  today: CalendarDate,
  through = LAST_DATE,
): Generator<DueDate, undefined> {
  const marked = datesOf(expense.marks)
  let nextMarked = placeOf(marked, from)
  const schedule = scheduledDates(expense.terms, from, through)
  let scheduled = schedule.next().value

  for (;;) {
    const date = sooner(scheduled, marked[nextMarked])
    if (date === undefined || date > through) return
    const due = describeDate(expense, date, today)
    const isScheduled = date === scheduled
    // A payment or skip outlives the schedule that it was made under.
    if (due.settledBy === 'person' || (isScheduled && !isMonthPaid(expense, date, today))) yield due
    if (date === marked[nextMarked]) nextMarked += 1
    if (isScheduled) scheduled = schedule.next().value
  }
}

export function dueDatesIn(expense: Expense, range: DateRange, today: CalendarDate): DueDate[] {
  return [...dueDatesFrom(expense, range.from, today, range.through)]
}

export function dueDateOn(expense: Expense, date: CalendarDate, today: CalendarDate) {
  return dueDatesFrom(expense, date, today, date).next().value
}

/** The day the expense was added, or an earlier date that a person has said something about. */
export function trackedFrom({ addedOn, marks, corrections }: Expense): CalendarDate {
  return sooner(sooner(addedOn, datesOf(marks)[0]), datesOf(corrections)[0])
}
