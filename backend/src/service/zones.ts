import { addDays, localDate, type CalendarDate } from '@dueday/dates'
import { Temporal } from 'temporal-polyfill'

export interface ReminderSettings {
  timeZone: string
  reminderHour: number
}

const MAX_REMEMBERED = 50_000
// The polyfill takes tens of microseconds, and a job asks about the same few hours over and over.
const instants = new Map<string, number>()

function findInstant(date: CalendarDate, hour: number, timeZone: string): number {
  const wall = Temporal.PlainDate.from(date).toPlainDateTime({ hour })
  const zoned = wall.toZonedDateTime(timeZone, { disambiguation: 'earlier' })
  const skipped = !zoned.toPlainDateTime().equals(wall)
  return ((skipped && zoned.getTimeZoneTransition('next')) || zoned).epochMilliseconds
}

/** An hour that a clock change skips is the end of the gap. One that comes twice is the first. */
export function instantAt(date: CalendarDate, hour: number, timeZone: string): number {
  const key = `${date} ${hour} ${timeZone}`
  let instant = instants.get(key)
  if (instant === undefined) {
    if (instants.size >= MAX_REMEMBERED) instants.clear()
    instant = findInstant(date, hour, timeZone)
    instants.set(key, instant)
  }
  return instant
}

export function reminderAt(
  day: CalendarDate,
  { reminderHour, timeZone }: ReminderSettings,
): number {
  return instantAt(day, reminderHour, timeZone)
}

/** The day of the first reminder hour at or after `now`. */
export function nextReminderDay(now: number, settings: ReminderSettings): CalendarDate {
  const today = localDate(now, settings.timeZone)
  return reminderAt(today, settings) >= now ? today : addDays(today, 1)
}

/** The day of the last reminder hour at or before `now`. */
export function lastReminderDay(now: number, settings: ReminderSettings): CalendarDate {
  const today = localDate(now, settings.timeZone)
  return reminderAt(today, settings) <= now ? today : addDays(today, -1)
}
