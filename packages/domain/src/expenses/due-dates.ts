import { laterDate, monthOf, type CalendarDate, type DateRange } from '@dueday/dates'
import type { Money } from '@dueday/money'
import { countsInMonths } from './cadence'
import type { Expense, PaymentState } from './expense'
import { scheduledDates } from './schedule'
import { valueOn } from './terms'

export interface DueDate extends Money {
  date: CalendarDate
  state: PaymentState
  /** `history` is a date from before the expense was added: it shows as paid and has no record. */
  settledBy: 'person' | 'autoPay' | 'history' | null
}

function settlerOf(expense: Expense, date: CalendarDate, today: CalendarDate) {
  const mark = expense.marks[date]
  if (mark && mark.state !== 'due') return 'person'
  // Someone said after the day that it was not paid, which beats every presumption.
  if (mark && mark.on > date) return null
  if (date < expense.addedOn) return 'history'
  return date < today && valueOn(expense.terms.autoPay, date) ? 'autoPay' : null
}

function describe(expense: Expense, date: CalendarDate, today: CalendarDate): DueDate {
  const mark = expense.marks[date]
  const settledBy = settlerOf(expense, date, today)
  const { amountMinor, currency } =
    expense.corrections[date]?.price ?? mark?.price ?? valueOn(expense.terms.price, date)
  const state = mark?.state === 'skipped' ? 'skipped' : settledBy ? 'paid' : 'due'
  return { date, amountMinor, currency, state, settledBy }
}

/**
 * Turns terms and marks into due dates with amounts, in order from `from` on. Everything that shows,
 * sums or reminds of a bill reads from here. It is lazy: stop when you have enough.
 */
export function* dueDatesFrom(
  expense: Expense,
  from: CalendarDate,
  today: CalendarDate,
): Generator<DueDate> {
  const { marks, terms } = expense
  // Whether a date falls due can depend on the rest of its month.
  const start = `${monthOf(from)}-01`
  // A payment or skip outlives the schedule that it was made under.
  const settled = Object.keys(marks)
    .filter((date) => date >= start && marks[date]?.state !== 'due')
    .sort()
  const schedule = scheduledDates(terms, start)
  let scheduled: CalendarDate | undefined = schedule.next().value
  let nextSettled = 0
  let lastPaidMonth = ''

  function isMonthPaid(date: CalendarDate): boolean {
    const month = monthOf(date)
    if (month === lastPaidMonth) return true
    for (let index = nextSettled; settled[index]?.startsWith(month); index += 1) {
      const mark = marks[settled[index] ?? '']
      // Paying a later date does not clear one that was overdue by then.
      if (mark?.state === 'paid' && mark.on <= laterDate(date, expense.addedOn)) return true
    }
    return false
  }

  for (;;) {
    const marked = settled[nextSettled]
    const date = marked !== undefined && (!scheduled || marked < scheduled) ? marked : scheduled
    if (date === undefined) return
    if (date === scheduled) scheduled = schedule.next().value
    if (date === marked) nextSettled += 1
    else if (countsInMonths(valueOn(terms.cadence, date)) && isMonthPaid(date)) continue

    const due = describe(expense, date, today)
    if (due.state === 'paid') lastPaidMonth = monthOf(date)
    if (date >= from) yield due
  }
}

export function dueDatesIn(expense: Expense, range: DateRange, today: CalendarDate): DueDate[] {
  const dates: DueDate[] = []
  for (const due of dueDatesFrom(expense, range.from, today)) {
    if (due.date > range.through) break
    dates.push(due)
  }
  return dates
}

export function dueDateOn(expense: Expense, date: CalendarDate, today: CalendarDate) {
  return dueDatesIn(expense, { from: date, through: date }, today).at(0)
}

/** The day the expense was added, or an earlier date that a person has said something about. */
export function trackedFrom({ addedOn, marks, corrections }: Expense): CalendarDate {
  let first = addedOn
  for (const date in marks) if (date < first) first = date
  for (const date in corrections) if (date < first) first = date
  return first
}

/** The earliest dates that are neither paid nor skipped, overdue ones included. */
export function openDueDates(expense: Expense, today: CalendarDate, count: number): DueDate[] {
  const open: DueDate[] = []
  for (const due of dueDatesFrom(expense, trackedFrom(expense), today)) {
    if (due.state === 'due' && open.push(due) === count) break
  }
  return open
}

export function nextDue(expense: Expense, today: CalendarDate): DueDate | undefined {
  return openDueDates(expense, today, 1)[0]
}

/** The dates that have a payment record, newest first: marked, corrected or paid automatically. */
export function recordedDueDates(expense: Expense, today: CalendarDate): DueDate[] {
  const touched = new Set([...Object.keys(expense.marks), ...Object.keys(expense.corrections)])
  const range = { from: trackedFrom(expense), through: [...touched].reduce(laterDate, today) }
  return dueDatesIn(expense, range, today)
    .filter(({ date, settledBy }) => settledBy === 'autoPay' || touched.has(date))
    .reverse()
}
