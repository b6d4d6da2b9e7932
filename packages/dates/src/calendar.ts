/** `YYYY-MM-DD`, with no time and no zone. Such strings sort in calendar order. */
export type CalendarDate = string
/** `YYYY-MM`. */
export type CalendarMonth = string

export interface DateRange {
  from: CalendarDate
  through: CalendarDate
}

export const FIRST_DATE: CalendarDate = '1970-01-01'
export const LAST_DATE: CalendarDate = '2100-12-31'

export const MINUTE_MS = 60_000
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

const twoDigits = (value: number) => (value < 10 ? `0${value}` : value)
const dayOf = (date: CalendarDate) => Number(date.slice(8))
const monthNumber = (date: string) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1

// All arithmetic is in UTC, where every day has 24 hours, so the process's own zone never matters.
function utcMidnight(date: CalendarDate): number {
  return Date.UTC(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, dayOf(date))
}

/** Day `day` of a month counted from year 0, or that month's last day. */
function clampedDate(month: number, day: number): CalendarDate {
  const year = Math.floor(month / 12)
  const length = day > 28 ? new Date(Date.UTC(year, (month % 12) + 1, 0)).getUTCDate() : 28
  return `${year}-${twoDigits((month % 12) + 1)}-${twoDigits(Math.min(day, length))}`
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  const moved = new Date(utcMidnight(date) + days * DAY_MS)
  return `${moved.getUTCFullYear()}-${twoDigits(moved.getUTCMonth() + 1)}-${twoDigits(moved.getUTCDate())}`
}

/** Clamps to the month's end: one month after 31 January is 28 or 29 February. */
export function addMonths(date: CalendarDate, months: number): CalendarDate {
  return clampedDate(monthNumber(date) + months, dayOf(date))
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return (utcMidnight(to) - utcMidnight(from)) / DAY_MS
}

/** Counts month boundaries, whatever the days. */
export function monthsBetween(from: CalendarDate, to: CalendarDate): number {
  return monthNumber(to) - monthNumber(from)
}

export function monthOf(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7)
}

export function shiftMonth(month: CalendarMonth, months: number): CalendarMonth {
  return monthOf(addMonths(`${month}-01`, months))
}

export function monthRange(month: CalendarMonth): DateRange {
  return { from: `${month}-01`, through: clampedDate(monthNumber(month), 31) }
}

export function laterDate(a: CalendarDate, b: CalendarDate): CalendarDate {
  return a > b ? a : b
}
