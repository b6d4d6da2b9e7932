import type { CalendarDate } from '@dueday/dates'
import { countEarly } from '../date-order'

/** When an edit was made: epoch milliseconds by the server's clock, and the user's date then. */
export interface Stamp {
  at: number
  on: CalendarDate
}

/** A value that is in force from a date until the next term. */
export interface Term<Value> {
  from: CalendarDate
  at: number
  value: Value
}

/** Never empty, and ascending by both `from` and `at`. The first holds from the beginning. */
export type Terms<Value> = Term<Value>[]

function found<Value>(term: Term<Value> | undefined): Value {
  if (!term) throw new RangeError('A list of terms is never empty')
  return term.value
}

export function latestValue<Value>(terms: Terms<Value>): Value {
  return found(terms[terms.length - 1])
}

const begunBy = (terms: Terms<unknown>, date: CalendarDate) =>
  countEarly(terms, ({ from }) => from <= date)

export function valueOn<Value>(terms: Terms<Value>, date: CalendarDate): Value {
  const last = terms[terms.length - 1]
  // Most questions are about the present.
  if (last && last.from <= date) return last.value
  return found(terms[Math.max(begunBy(terms, date) - 1, 0)])
}

/** The first day after `date` on which another term begins. */
export function changeAfter(terms: Terms<unknown>, date: CalendarDate): CalendarDate | undefined {
  return terms.length === 1 ? undefined : terms[begunBy(terms, date)]?.from
}

/** The terms as someone who made an edit at that instant could have known them. */
export function knownAt<Value>(terms: Terms<Value>, at: number): Terms<Value> {
  return terms.filter((term, index) => index === 0 || term.at <= at)
}

/**
 * A term overrides every earlier-stamped one from its own date on, so any order of arrival gives
 * the same list. On equal stamps the later arrival wins.
 */
export function withTerm<Value>(terms: Terms<Value>, term: Term<Value>): Terms<Value> {
  const newer = terms.filter(({ at }) => at > term.at)
  if (newer.some(({ from }) => from <= term.from)) return terms
  return [...terms.filter(({ at, from }) => at <= term.at && from < term.from), term, ...newer]
}
