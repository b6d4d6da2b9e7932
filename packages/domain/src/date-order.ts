import type { CalendarDate } from '@dueday/dates'

/** How many items at the front of an ascending list are early, found by halving. */
export function countEarly<Item>(items: readonly Item[], isEarly: (item: Item) => boolean): number {
  let low = 0
  let high = items.length
  while (low < high) {
    const middle = (low + high) >>> 1
    if (isEarly(items[middle] as Item)) low = middle + 1
    else high = middle
  }
  return low
}

type Dated = Readonly<Record<CalendarDate, unknown>>

// Records are replaced and never changed, so one record's order holds for good.
const orders = new WeakMap<Dated, readonly CalendarDate[]>()

/** A record's dates, ascending. */
export function datesOf(record: Dated): readonly CalendarDate[] {
  let dates = orders.get(record)
  if (!dates) {
    dates = Object.keys(record).sort()
    if (dates.length > 0) orders.set(record, dates)
  }
  return dates
}

/** Where `day` is or would be among ascending dates. It is looked for near the end first. */
export function placeOf(dates: readonly CalendarDate[], day: CalendarDate): number {
  const count = dates.length
  if (count === 0 || (dates[count - 1] as CalendarDate) < day) return count
  if (count === 1 || (dates[count - 2] as CalendarDate) < day) return count - 1
  return countEarly(dates, (date) => date < day)
}

/** A record's dates in a range, ascending, at the cost of those alone. */
export function datesWithin(record: Dated, from: CalendarDate, through: CalendarDate) {
  const dates = datesOf(record)
  const end = placeOf(dates, through)
  return dates.slice(placeOf(dates, from), dates[end] === through ? end + 1 : end)
}

export function dateAfter(record: Dated, day: CalendarDate): CalendarDate | undefined {
  const dates = datesOf(record)
  const place = placeOf(dates, day)
  return dates[dates[place] === day ? place + 1 : place]
}

/** The earlier of two dates, where a missing one never comes. */
export function sooner<First extends CalendarDate | undefined>(
  first: First,
  second: CalendarDate | undefined,
): First | CalendarDate {
  return second !== undefined && (first === undefined || second < first) ? second : first
}
