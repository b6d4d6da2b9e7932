import type { CalendarDate } from '@dueday/dates'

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

/** Never empty, and ascending by both `from` and `at`. */
export type Terms<Value> = Term<Value>[]

function found<Value>(term: Term<Value> | undefined): Value {
  if (!term) throw new RangeError('A list of terms is never empty')
  return term.value
}

export function latestValue<Value>(terms: Terms<Value>): Value {
  return found(terms.at(-1))
}

export function valueOn<Value>(terms: Terms<Value>, date: CalendarDate): Value {
  let index = terms.length - 1
  while (index > 0 && (terms[index]?.from ?? date) > date) index -= 1
  return found(terms[index])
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
