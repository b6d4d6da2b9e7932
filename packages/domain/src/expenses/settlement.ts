import { addDays, laterDate, monthOf, type CalendarDate } from '@dueday/dates'
import type { Money } from '@dueday/money'
import { datesWithin } from '../date-order'
import { countsInMonths } from './cadence'
import type { Expense, PaymentState } from './expense'
import { rescheduledAfter, scheduledDates } from './schedule'
import { valueOn } from './terms'

export interface DueDate extends Money {
  date: CalendarDate
  state: PaymentState
  /** `history` is a date from before the expense was added: it shows as paid and has no record. */
  settledBy: 'person' | 'autoPay' | 'history' | null
}

export function settlerOf(expense: Expense, date: CalendarDate, today: CalendarDate) {
  const mark = expense.marks[date]
  if (mark && mark.state !== 'due') return 'person'
  // Someone said after the day that it was not paid, which beats every presumption.
  if (mark && mark.on > date) return null
  if (date < expense.addedOn) return 'history'
  return date < today && valueOn(expense.terms.autoPay, date) ? 'autoPay' : null
}

export function describeDate(expense: Expense, date: CalendarDate, today: CalendarDate): DueDate {
  const mark = expense.marks[date]
  const settledBy = settlerOf(expense, date, today)
  const { amountMinor, currency } =
    expense.corrections[date]?.price ?? mark?.price ?? valueOn(expense.terms.price, date)
  const state = mark?.state === 'skipped' ? 'skipped' : settledBy ? 'paid' : 'due'
  return { date, amountMinor, currency, state, settledBy }
}

/** Whether a scheduled date is dropped because the cycle counts in months and its month is paid. */
export function isMonthPaid(expense: Expense, date: CalendarDate, today: CalendarDate): boolean {
  const { marks, terms, addedOn } = expense
  if (!countsInMonths(valueOn(terms.cadence, date))) return false
  const month = monthOf(date)
  const first = `${month}-01`

  for (const other of datesWithin(marks, first, `${month}-31`)) {
    const mark = marks[other]
    // Paying a later date does not clear one that was overdue by then.
    if (mark?.state === 'paid' && (other < date || mark.on <= laterDate(date, addedOn))) return true
  }
  // Only a change of schedule puts a second date into a month.
  const changed = rescheduledAfter(terms, first)
  if (changed === undefined || changed > date) return false
  return [...scheduledDates(terms, first, addDays(date, -1))].some(
    (earlier) => describeDate(expense, earlier, today).state === 'paid',
  )
}
