import { addDays, FIRST_DATE, LAST_DATE, type CalendarDate } from '@dueday/dates'
import { totalsByCurrency, type Money } from '@dueday/money'
import { datesOf, datesWithin } from '../date-order'
import { debtsOf, isEven, netAmounts, type Line } from './lines'
import { periodsFrom } from './periods'
import { isFormer, personKey, seatsOf, type Person, type SplitFacts } from './split'

/**
 * The lines that make up balances. A share counts from its due date on, and earlier only where
 * money has moved or its person has gone, since then nothing more will happen to it.
 */
export function* countedPeriods(split: SplitFacts, today: CalendarDate) {
  if (split.status === 'deleted') return
  const former = new Set(split.seats.filter(isFormer).map(({ id }) => id))
  yield* periodsFrom(split, FIRST_DATE, today, today)
  const ahead = [split.transfers, split.kept].flatMap((dated) =>
    datesWithin(dated, addDays(today, 1), LAST_DATE),
  )
  for (const date of [...new Set(ahead)].sort()) {
    for (const period of periodsFrom(split, date, today, date)) {
      const lines = period.lines.filter(({ seat, paidAt }) => paidAt !== null || former.has(seat))
      yield { ...period, lines }
    }
  }
}

export interface Balance {
  /** Their latest seat. */
  person: Person
  /** What they owe the owner, in each currency. It is negative where the owner owes them. */
  amounts: Money[]
  /** Their earliest open date that has passed, if they owe anything. */
  lateSince: CalendarDate | null
}

/** Everyone with whom the owner is not even, by `personKey`. */
export function balancesOf(split: SplitFacts, today: CalendarDate): Map<string, Balance> {
  // Years of untouched dates share one array of lines, so they are counted and multiplied.
  const runs = new Map<Line[], { count: number; currency: string; date: CalendarDate }>()
  for (const { lines, currency, date } of countedPeriods(split, today)) {
    const run = runs.get(lines)
    if (run) run.count += 1
    else if (!lines.every(isEven)) runs.set(lines, { count: 1, currency, date })
  }

  const people = new Map(split.seats.map((person) => [personKey(person), person]))
  const keys = new Map(split.seats.map((person) => [person.id, personKey(person)]))
  const balances = new Map<string, Balance>()
  for (const [lines, { count, currency, date }] of runs) {
    for (const line of lines) {
      const key = keys.get(line.seat)
      const person = key ? people.get(key) : undefined
      // Someone who deleted their data has no key left, and nobody to settle with.
      if (!key || !person || isEven(line)) continue
      const balance = balances.get(key) ?? { person, amounts: [], lateSince: null }
      for (const debt of debtsOf(line, currency)) {
        balance.amounts.push({ amountMinor: debt.amountMinor * count, currency: debt.currency })
      }
      if (line.owedMinor > 0 && date < today) balance.lateSince ??= date
      balances.set(key, balance)
    }
  }

  for (const [key, balance] of balances) {
    balance.amounts = netAmounts(balance.amounts)
    if (!balance.amounts.some(({ amountMinor }) => amountMinor > 0)) balance.lateSince = null
    if (balance.amounts.length === 0) balances.delete(key)
  }
  return balances
}

/** What the others owe the user on a split that they own. A credit is not set against a debt. */
export function owedToUser(split: SplitFacts, userId: string, today: CalendarDate): Money[] {
  if (split.ownerId !== userId) return []
  const amounts = [...balancesOf(split, today).values()].flatMap((balance) => balance.amounts)
  return totalsByCurrency(amounts.filter(({ amountMinor }) => amountMinor > 0))
}

/** Whether the split is still one of the user's: it goes on for them, or money is unsettled. */
export function concernsUser(split: SplitFacts, userId: string, today: CalendarDate): boolean {
  const seat = seatsOf(split, userId).at(-1)
  if (!seat) return false
  if (split.status === 'running' && !isFormer(seat)) return true
  const balances = balancesOf(split, today)
  return userId === split.ownerId ? balances.size > 0 : balances.has(userId)
}

/** The latest date that each person paid, by `personKey`. */
export function lastPaidDates(split: SplitFacts): Map<string, CalendarDate> {
  const keys = new Map(split.seats.map((person) => [person.id, personKey(person)]))
  const dates = new Map<string, CalendarDate>()
  for (const date of datesOf(split.transfers)) {
    for (const { seat, kind } of split.transfers[date] ?? []) {
      const key = keys.get(seat)
      if (key && kind === 'paid') dates.set(key, date)
    }
  }
  return dates
}
