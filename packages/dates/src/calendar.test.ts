import fc from 'fast-check'
import { expect, it } from 'vitest'
import { addDays, addMonths, DAY_MS, daysBetween, monthRange, shiftMonth } from './calendar'

const RUNS = { seed: 1, numRuns: 500 }
const dateOf = (dayNumber) => new Date(dayNumber * DAY_MS).toISOString().slice(0, 10)

it('adds and counts days as the calendar does', () => {
  fc.assert(
    fc.property(fc.nat(47_000), fc.nat(47_000), (from, to) => {
      expect(addDays(dateOf(from), to - from)).toBe(dateOf(to))
      expect(daysBetween(dateOf(from), dateOf(to))).toBe(to - from)
    }),
    RUNS,
  )
})

it('keeps the day of the month, or takes the last day of a shorter month', () => {
  fc.assert(
    fc.property(fc.nat(47_000), fc.integer({ min: -120, max: 120 }), (dayNumber, months) => {
      const [year, month, day] = dateOf(dayNumber).split('-').map(Number)
      const sameDay = Date.UTC(year, month - 1 + months, day)
      const lastDay = Date.UTC(year, month + months, 0)
      expect(addMonths(dateOf(dayNumber), months)).toBe(dateOf(Math.min(sameDay, lastDay) / DAY_MS))
    }),
    RUNS,
  )
})

it.each([
  ['2027-02', '2027-02-28'],
  ['2028-02', '2028-02-29'],
  ['2100-02', '2100-02-28'],
  ['2027-12', '2027-12-31'],
])('ends %s on %s', (month, through) => {
  expect(monthRange(month)).toEqual({ from: `${month}-01`, through })
})

it('shifts months across years', () => {
  expect([shiftMonth('2027-01', -1), shiftMonth('2027-12', 1)]).toEqual(['2026-12', '2028-01'])
})
