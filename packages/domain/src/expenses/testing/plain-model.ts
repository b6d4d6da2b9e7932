// The rules of due dates, written the slow and obvious way: every day is looked at in turn.
import { addDays, daysBetween, monthOf, monthsBetween, addMonths } from '@dueday/dates'
import type { Expense } from '../expense'
import type { DueDate } from '../settlement'
import type { Terms } from '../terms'

const MONTHS: Record<string, number> = { monthly: 1, quarterly: 3, yearly: 12 }

const on = <Value>(terms: Terms<Value>, date: string) =>
  terms.filter(({ from }) => from <= date).at(-1)!.value

function isScheduled({ terms }: Expense, date: string): boolean {
  const anchor = [on(terms.startDate, date), on(terms.trialEndDate, date) ?? ''].sort()[1]!
  if (date < anchor || on(terms.status, date) !== 'active') return false
  const { cycle, customDays } = on(terms.cadence, date)
  if (!MONTHS[cycle]) return daysBetween(anchor, date) % (customDays ?? 7) === 0
  const months = monthsBetween(anchor, date)
  return months % MONTHS[cycle] === 0 && addMonths(anchor, months) === date
}

export function plainDueDates(expense: Expense, from: string, through: string, today: string) {
  const { marks, corrections, terms, addedOn } = expense
  const dates: DueDate[] = []
  for (let date = from; date <= through; date = addDays(date, 1)) {
    const mark = marks[date]
    const { amountMinor, currency } =
      corrections[date]?.price ?? mark?.price ?? on(terms.price, date)
    if (mark && mark.state !== 'due') {
      dates.push({ date, amountMinor, currency, state: mark.state, settledBy: 'person' })
      continue
    }
    if (!isScheduled(expense, date)) continue

    const paidBefore = dates.filter(({ state }) => state === 'paid').map((due) => due.date)
    const paidInTime = Object.entries(marks)
      .filter(([, later]) => later.state === 'paid' && (later.on <= date || later.on <= addedOn))
      .map(([paid]) => paid)
    const isMonthPaid = [...paidBefore, ...paidInTime].map(monthOf).includes(monthOf(date))
    if (MONTHS[on(terms.cadence, date).cycle] && isMonthPaid) continue

    const paysItself = date < today && on(terms.autoPay, date)
    const presumed = date < addedOn ? 'history' : paysItself ? 'autoPay' : null
    const settledBy = mark && mark.on > date ? null : presumed
    dates.push({ date, amountMinor, currency, state: settledBy ? 'paid' : 'due', settledBy })
  }
  return dates
}
