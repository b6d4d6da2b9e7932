import { addDays } from '@dueday/dates'
import fc from 'fast-check'
import { expect, it } from 'vitest'
import { CYCLES, firstIndexFrom, monthlyEquivalent, nthDate } from './cadence'

it.each([
  ['monthly', '2027-01-31', ['2027-02-28', '2027-03-31', '2027-04-30']],
  ['monthly', '2027-04-30', ['2027-05-30']],
  ['quarterly', '2027-11-30', ['2028-02-29', '2028-05-30']],
  ['yearly', '2028-02-29', ['2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']],
  ['weekly', '2027-03-10', ['2027-03-17', '2027-03-24']],
  ['custom', '2027-12-01', ['2028-01-15', '2028-02-29']],
])('counts %s from %s', (cycle, anchor, dates) => {
  expect(dates.map((_, n) => nthDate(anchor, { cycle, customDays: 45 }, n + 1))).toEqual(dates)
})

it('jumps to the first date on or after any day', () => {
  const dates = fc.nat(47_000).map((days) => addDays('1970-01-01', days))
  const cadences = fc.record({
    cycle: fc.constantFrom(...CYCLES),
    customDays: fc.integer({ min: 1, max: 3660 }),
  })
  fc.assert(
    fc.property(dates, cadences, dates, (anchor, cadence, day) => {
      const n = firstIndexFrom(anchor, cadence, day)
      return (
        nthDate(anchor, cadence, n) >= day && (n === 0 || nthDate(anchor, cadence, n - 1) < day)
      )
    }),
    { seed: 1, numRuns: 2000 },
  )
})

it.each([
  ['yearly', 6900, 575],
  ['yearly', 6906, 576],
  ['quarterly', 1000, 333],
  ['monthly', 999, 999],
  ['weekly', 1000, 4333],
  ['custom', 1000, 3044],
])('takes %s %i as %i a month', (cycle, amount, monthly) => {
  expect(monthlyEquivalent(amount, { cycle, customDays: 10 })).toBe(monthly)
})
