import type { CalendarDate, CalendarMonth } from './calendar'

const STYLES = {
  short: { day: 'numeric', month: 'short' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  month: { month: 'long' },
  monthShort: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
  dateTime: { day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>

export type DateStyle = keyof typeof STYLES

const formats = new Map<string, Intl.DateTimeFormat>()

export function formatInstant(
  instant: number,
  timeZone: string,
  locale: string,
  style: DateStyle = 'dateTime',
): string {
  const key = `${locale} ${timeZone} ${style}`
  let format = formats.get(key)
  if (!format) {
    // Billing cycles are Gregorian, whatever calendar the locale prefers.
    format = new Intl.DateTimeFormat(locale, { ...STYLES[style], timeZone, calendar: 'gregory' })
    formats.set(key, format)
  }
  return format.format(instant)
}

const MAX_REMEMBERED = 2000
// A list shows the same few dates over and over, and on a phone each call of Intl leaves JavaScript.
const texts = new Map<string, string>()

/** A date or a month reads the same in every zone. */
export function formatDate(
  date: CalendarDate | CalendarMonth,
  locale: string,
  style: DateStyle = 'medium',
): string {
  const key = `${date} ${locale} ${style}`
  let text = texts.get(key)
  if (text === undefined) {
    if (texts.size >= MAX_REMEMBERED) texts.clear()
    text = formatInstant(Date.parse(date), 'UTC', locale, style)
    texts.set(key, text)
  }
  return text
}
