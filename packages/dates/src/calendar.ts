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

const ZERO = '0'.charCodeAt(0)
const MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31]

// Every due date passes through these, so they read digits in place and make no Date unless they must.
const twoDigitsAt = (text: string, index: number) =>
  (text.charCodeAt(index) - ZERO) * 10 + text.charCodeAt(index + 1) - ZERO
const yearOf = (date: string) => twoDigitsAt(date, 0) * 100 + twoDigitsAt(date, 2)
const dayOf = (date: CalendarDate) => twoDigitsAt(date, 8)
const monthNumber = (date: string) => yearOf(date) * 12 + twoDigitsAt(date, 5) - 1

// One string for each date, since a string that was a key before is found again without hashing it.
const writtenDates = new Map<number, CalendarDate>()
const twoDigits = (value: number) => String(value).padStart(2, '0')

function written(year: number, month: number, day: number): CalendarDate {
  const number = (year * 12 + month) * 32 + day
  let date = writtenDates.get(number)
  if (!date) {
    date = `${year}-${twoDigits(month + 1)}-${twoDigits(day)}`
    writtenDates.set(number, date)
  }
  return date
}

// All arithmetic is in UTC, where every day has 24 hours, so the process's own zone never matters.
function utcMidnight(date: CalendarDate): number {
  return Date.UTC(yearOf(date), twoDigitsAt(date, 5) - 1, dayOf(date))
}

function lengthOf(year: number, month: number): number {
  const isLeap = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0)
  return month === 1 && isLeap ? 29 : (MONTH_LENGTHS[month] ?? NaN)
}

/** Day `day` of a month counted from year 0, or that month's last day. */
function clampedDate(month: number, day: number): CalendarDate {
  const year = Math.floor(month / 12)
  return written(year, month % 12, Math.min(day, lengthOf(year, month % 12)))
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  const day = dayOf(date) + days
  if (day >= 1 && day <= 28) return clampedDate(monthNumber(date), day)
  const moved = new Date(utcMidnight(date) + days * DAY_MS)
  return written(moved.getUTCFullYear(), moved.getUTCMonth(), moved.getUTCDate())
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
