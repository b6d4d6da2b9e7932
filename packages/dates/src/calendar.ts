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
  return written(year, month % 12, day <= 28 ? day : Math.min(day, lengthOf(year, month % 12)))
}

const datesByDay = new Map<number, CalendarDate>()

function dateOfDay(day: number): CalendarDate {
  let date = datesByDay.get(day)
  if (!date) {
    const midnight = new Date(day * DAY_MS)
    date = written(midnight.getUTCFullYear(), midnight.getUTCMonth(), midnight.getUTCDate())
    datesByDay.set(day, date)
  }
  return date
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return dateOfDay(utcMidnight(date) / DAY_MS + days)
}

/** Clamps to the month's end: one month after 31 January is 28 or 29 February. */
export function addMonths(date: CalendarDate, months: number): CalendarDate {
  return clampedDate(monthNumber(date) + months, dayOf(date))
}

/** `addDays(first, n * days)` for any n, with `first` read once. */
export function everyDays(first: CalendarDate, days: number) {
  const day = utcMidnight(first) / DAY_MS
  return (n: number) => dateOfDay(day + n * days)
}

/** `addMonths(first, n * months)` for any n, with `first` read once. */
export function everyMonths(first: CalendarDate, months: number) {
  const month = monthNumber(first)
  const day = dayOf(first)
  return (n: number) => clampedDate(month + n * months, day)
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
