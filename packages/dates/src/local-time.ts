import { MINUTE_MS, type CalendarDate } from './calendar'

export interface LocalTime {
  date: CalendarDate
  hour: number
}

interface ZoneReader {
  format: Intl.DateTimeFormat
  last?: { minute: number; time: LocalTime }
}

const readers = new Map<string, ZoneReader>()

function readerFor(timeZone: string): ZoneReader {
  const key = timeZone.toLowerCase()
  let reader = readers.get(key)
  if (!reader) {
    reader = {
      format: new Intl.DateTimeFormat('en-US', {
        timeZone,
        year: 'numeric',
        month: '2-digit',
        day: '2-digit',
        hour: '2-digit',
        hourCycle: 'h23',
      }),
    }
    readers.set(key, reader)
  }
  return reader
}

export function isTimeZone(name: string): boolean {
  if (!/^[a-z]/i.test(name)) return false
  try {
    readerFor(name)
    return true
  } catch {
    return false
  }
}

/** The wall clock of an IANA zone at an instant, given in epoch milliseconds. */
export function localTime(instant: number, timeZone: string): LocalTime {
  const reader = readerFor(timeZone)
  const minute = Math.floor(instant / MINUTE_MS)
  // A job asks about one minute thousands of times, and Intl is slow.
  if (reader.last?.minute !== minute) {
    const [month, day, year, hour] = reader.format.format(instant).match(/\d+/g) ?? []
    reader.last = { minute, time: { date: `${year}-${month}-${day}`, hour: Number(hour) } }
  }
  return reader.last.time
}

export function localDate(instant: number, timeZone: string): CalendarDate {
  return localTime(instant, timeZone).date
}
