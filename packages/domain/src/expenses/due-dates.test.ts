import { addDays } from '@dueday/dates'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { nthDate } from './cadence'
import { dueDateOn, dueDatesIn } from './due-dates'
import { currentFields } from './expense'
import { nextDue, openDueDates } from './open-dates'
import { recordedDueDatesAfter } from './recorded-dates'
import { added, changed, changes, day, lives, marked, RANGE, terms } from './testing/lives'

const open = (bill, today, count = 3) => openDueDates(bill, today, count).map(({ date }) => date)

it('has nothing due during a trial, and counts from its end', () => {
  const bill = added('2027-06-01', { trialEndDate: '2027-06-15' })
  expect(open(bill, '2027-06-01', 2)).toEqual(['2027-06-15', '2027-07-15'])
  expect(currentFields(bill, '2027-06-15').status).toBe('trial')
  expect(currentFields(bill, '2027-06-16').status).toBe('active')
})

it('shows dates from before it was added as paid, unless told otherwise', () => {
  const bill = added('2027-08-10')
  expect(nextDue(bill, '2027-08-10').date).toBe('2027-09-01')
  expect(dueDateOn(bill, '2027-08-01', '2027-08-10').state).toBe('paid')
  expect(recordedDueDatesAfter(bill, '2027-08-10', 1)).toEqual([])
  const unpaid = marked(bill, '2027-08-10', '2027-08-01', 'due')
  expect(open(unpaid, '2027-08-10', 2)).toEqual(['2027-08-01', '2027-09-01'])
})

it('keeps an unpaid date next, even when a later one is paid', () => {
  const bill = marked(added('2027-05-20'), '2027-07-01', '2027-07-01')
  expect(open(bill, '2027-09-10')).toEqual(['2027-06-01', '2027-08-01', '2027-09-01'])
})

it('brings no backlog after a pause', () => {
  const paused = changed(added('2027-05-20'), '2027-06-10', { status: 'paused' })
  expect(open(paused, '2027-09-10')).toEqual(['2027-06-01'])
  const resumed = changed(paused, '2027-09-10', { status: 'active' })
  expect(open(resumed, '2027-09-10')).toEqual(['2027-06-01', '2027-10-01', '2027-11-01'])
})

it.each([
  ['2027-06-01', '2027-06-02'],
  ['2027-06-25', '2027-06-26'],
  ['2027-06-25', '2027-06-02'],
])('does not bill June again once %s is paid and the day moves on %s', (dueDate, today) => {
  const paid = marked(added('2027-05-20', { startDate: dueDate }), addDays(today, -1), dueDate)
  expect(nextDue(changed(paid, today, { startDate: '2027-06-05' }), today).date).toBe('2027-07-05')
})

it('never pairs an amount that arrives late with a currency chosen after it', () => {
  const inYen = changed(added('2027-05-20'), '2027-06-10', { currency: 'JPY' })
  const merged = changed(inYen, '2027-05-25', { amountMinor: 7 })
  expect(openDueDates(merged, '2027-06-10', 2)).toMatchObject([
    { amountMinor: 7, currency: 'USD' },
    { amountMinor: 1000, currency: 'JPY' },
  ])
})

describe('any bill', () => {
  const RUNS = { seed: 1, numRuns: 300 }

  it('falls due on its anchor plus whole cycles', () => {
    fc.assert(
      fc.property(fc.record(terms), (fields) => {
        const anchor = [fields.startDate, fields.trialEndDate ?? ''].sort()[1]
        const dates = dueDatesIn(added(day(100), fields), RANGE, day(100)).map(({ date }) => date)
        expect(dates).toEqual(dates.map((_, n) => nthDate(anchor, fields, n)))
        expect(nthDate(anchor, fields, dates.length) > RANGE.through).toBe(true)
      }),
      RUNS,
    )
  })

  it('keeps its past and its payments through any change', () => {
    fc.assert(
      fc.property(lives, changes, ({ bill, today }, fields) => {
        const fixed = (expense) =>
          dueDatesIn(expense, RANGE, today).filter((due) => due.date < today || due.state !== 'due')
        expect(fixed(changed(bill, today, fields))).toEqual(fixed(bill))
      }),
      RUNS,
    )
  })

  it('is the same paid twice as once, and as before once undone', () => {
    fc.assert(
      fc.property(lives, ({ bill, today }) => {
        const date = nextDue(bill, today)?.date
        fc.pre(date !== undefined)
        const paid = marked(bill, today, date)
        expect(open(paid, today)).not.toContain(date)
        expect(dueDatesIn(marked(paid, today, date), RANGE, today)).toEqual(
          dueDatesIn(paid, RANGE, today),
        )
        expect(open(marked(paid, today, date, 'due'), today)).toEqual(open(bill, today))
      }),
      RUNS,
    )
  })
})
