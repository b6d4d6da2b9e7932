import { addDays, type CalendarDate } from '@dueday/dates'
import { dateAfter, sooner } from '../date-order'
import { trackedFrom } from './due-dates'
import type { Expense } from './expense'
import { scheduledDates } from './schedule'
import { describeDate, isMonthPaid, settlerOf, type DueDate } from './settlement'
import { changeAfter } from './terms'

/** After a date that is presumed paid, the first day on which that may no longer hold. */
function endOfPresumption(expense: Expense, date: CalendarDate, today: CalendarDate) {
  const { addedOn, terms, marks } = expense
  const end = date < addedOn ? addedOn : sooner(today, changeAfter(terms.autoPay, date))
  return sooner(end, dateAfter(marks, date))
}

/** Years that paid themselves, or came before the expense was added, are passed in one step. */
function collectOpen(expense: Expense, today: CalendarDate, count: number, through?: CalendarDate) {
  const open: DueDate[] = []
  let schedule = scheduledDates(expense.terms, trackedFrom(expense), through)
  while (open.length < count) {
    const date = schedule.next().value
    if (date === undefined) break
    const settledBy = settlerOf(expense, date, today)
    if (settledBy === 'history' || settledBy === 'autoPay') {
      schedule = scheduledDates(expense.terms, endOfPresumption(expense, date, today), through)
    } else if (!settledBy && !isMonthPaid(expense, date, today)) {
      open.push(describeDate(expense, date, today))
    }
  }
  return open
}

/** The earliest dates that are neither paid nor skipped, overdue ones included. */
export function openDueDates(expense: Expense, today: CalendarDate, count: number): DueDate[] {
  return collectOpen(expense, today, count)
}

export function nextDue(expense: Expense, today: CalendarDate): DueDate | undefined {
  return collectOpen(expense, today, 1)[0]
}

/** The open dates whose day has ended, oldest first. */
export function overdueDates(expense: Expense, today: CalendarDate): DueDate[] {
  return collectOpen(expense, today, Infinity, addDays(today, -1))
}
