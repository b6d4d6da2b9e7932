import {
  daysBetween,
  FIRST_DATE,
  HOUR_MS,
  localTime,
  MINUTE_MS,
  type CalendarDate,
} from '@dueday/dates'

/** Every zone's offset and every clock change is a multiple of this. */
const STEP_MS = 15 * MINUTE_MS
const WIDEST_OFFSET_MS = 16 * HOUR_MS

/**
 * The first instant at which a zone's clocks show `hour` on `day`, or have jumped past it. It is
 * found by bisection, since a phone has no zone rules but those behind `Intl`.
 */
export function reminderInstant(day: CalendarDate, hour: number, timeZone: string): number {
  const inUtc = (daysBetween(FIRST_DATE, day) * 24 + hour) * HOUR_MS
  let before = inUtc - WIDEST_OFFSET_MS
  let reached = inUtc + WIDEST_OFFSET_MS
  while (reached - before > STEP_MS) {
    const middle = (before + reached) / 2
    const shown = localTime(middle, timeZone)
    if (shown.date > day || (shown.date === day && shown.hour >= hour)) reached = middle
    else before = middle
  }
  return reached
}
