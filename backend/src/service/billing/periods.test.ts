import { addDays } from '@dueday/dates'
import { Temporal } from 'temporal-polyfill'
import { expect, it } from 'vitest'
import { periodEnd } from './periods'

// Their clocks change at night, at midnight in either direction, and by half an hour.
const ZONES = ['Europe/Berlin', 'America/Santiago', 'America/Havana', 'Australia/Lord_Howe']
const TIMES = ['00:00:00.000', '00:30:00.500', '02:15:00.000', '23:59:59.999']

it.each(ZONES)('ends a period by the wall clock of %s on every day of a year', (anchorZone) => {
  for (let day = 0; day < 365; day += 1) {
    const anchorDate = addDays('2027-01-01', day)
    for (const anchorTime of TIMES) {
      const anchor = { anchorAt: 0, anchorDate, anchorTime, anchorZone, interval: 'weekly' }
      const wallClock = `${addDays(anchorDate, 7)}T${anchorTime}[${anchorZone}]`
      expect(periodEnd(anchor, 0)).toBe(Temporal.ZonedDateTime.from(wallClock).epochMilliseconds)
    }
  }
})
