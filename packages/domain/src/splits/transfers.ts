import type { CalendarDate } from '@dueday/dates'
import { countedPeriods } from './balances'
import { debtsOf, type Line } from './lines'
import type { Period } from './periods'
import { personKey, type Split, type Transfer } from './split'

type Kind = Transfer['kind']

/** Pays or waives what is open on one line. Doing it again changes nothing. */
export function settleLine(
  split: Split,
  period: Period,
  line: Line,
  kind: Kind,
  at: number,
): Split {
  const isFirstPayment = kind === 'paid' && line.paidAt === null && line.waivedMinor === 0
  if (line.owedMinor <= 0 && !isFirstPayment) return split
  const { date, currency } = period
  const transfer = { seat: line.seat, kind, amountMinor: line.owedMinor, currency, at }
  const transfers = { ...split.transfers, [date]: [...(split.transfers[date] ?? []), transfer] }
  return { ...split, transfers }
}

/** Forgets one seat's transfers of the given kinds on one date. */
export function reopenLine(split: Split, date: CalendarDate, seat: number, kinds: Kind[]): Split {
  const { [date]: before = [], ...others } = split.transfers
  const left = before.filter((one) => one.seat !== seat || !kinds.includes(one.kind))
  if (left.length === before.length) return split
  return { ...split, transfers: left.length > 0 ? { ...others, [date]: left } : others }
}

interface Settling {
  /** A `personKey`. */
  person: string
  currency: string
  kind: Kind
  today: CalendarDate
  at: number
}

/** Brings a person's balance in one currency to nothing. Their credits are used up or paid back. */
export function settleBalance(
  split: Split,
  { person, currency, kind, today, at }: Settling,
): Split {
  const seats = new Set(
    split.seats.filter((seat) => personKey(seat) === person).map(({ id }) => id),
  )
  const transfers = { ...split.transfers }
  for (const period of countedPeriods(split, today)) {
    for (const line of period.lines.filter(({ seat }) => seats.has(seat))) {
      const debt = debtsOf(line, period.currency).find((one) => one.currency === currency)
      if (!debt) continue
      const transfer = { ...debt, seat: line.seat, kind: debt.amountMinor > 0 ? kind : 'paid', at }
      transfers[period.date] = [...(transfers[period.date] ?? []), transfer as Transfer]
    }
  }
  return { ...split, transfers }
}
