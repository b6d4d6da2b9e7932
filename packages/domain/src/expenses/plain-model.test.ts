import { addDays, laterDate } from '@dueday/dates'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { dueDatesIn } from './due-dates'
import { nextDue, openDueDates, overdueDates } from './open-dates'
import { recordedDueDatesAfter } from './recorded-dates'
import { expenseAlerts, expenseTrialAlerts, nextAlertDay } from './reminders'
import { added, days, lives, marked, RANGE } from './testing/lives'
import { plainDueDates } from './testing/plain-model'

const RUNS = { seed: 1, numRuns: 200 }
const modelled = lives.map((life) => ({
  ...life,
  all: plainDueDates(life.bill, RANGE.from, RANGE.through, life.today),
}))
const inRange = ({ date }) => date <= RANGE.through

describe('agrees with looking at every day', () => {
  it('on the dates of any range', () => {
    fc.assert(
      fc.property(modelled, days, days, ({ bill, today, all }, from, through) => {
        expect(dueDatesIn(bill, RANGE, today)).toEqual(all)
        expect(dueDatesIn(bill, { from, through }, today)).toEqual(
          all.filter(({ date }) => date >= from && date <= through),
        )
      }),
      RUNS,
    )
  })

  it('on what is open and what is overdue', () => {
    fc.assert(
      fc.property(modelled, ({ bill, today, all }) => {
        const open = all.filter(({ state }) => state === 'due')
        expect(openDueDates(bill, today, 6).filter(inRange)).toEqual(open.slice(0, 6))
        expect(overdueDates(bill, today)).toEqual(open.filter(({ date }) => date < today))
      }),
      RUNS,
    )
  })

  it('on any page of payment records', () => {
    fc.assert(
      fc.property(modelled, days, fc.nat(40), ({ bill, today, all }, after, count) => {
        const recorded = all.filter(
          ({ date, settledBy }) =>
            date > after && (settledBy === 'autoPay' || bill.marks[date] || bill.corrections[date]),
        )
        expect(recordedDueDatesAfter(bill, today, count, after)).toEqual(recorded.slice(0, count))
      }),
      RUNS,
    )
  })

  it('on the days of alerts', () => {
    const offsets = fc.tuple(fc.integer({ min: -40, max: 1 }), fc.integer({ min: -1, max: 40 }))
    fc.assert(
      fc.property(modelled, offsets, ({ bill, today, all }, offset) => {
        const [remindFrom, until] = offset.map((count) => addDays(today, count))
        const window = { today, remindFrom, until }
        const dueDays = all
          .filter(({ date, state }) => state === 'due' && date >= laterDate(today, remindFrom))
          .map(({ date }) => laterDate(addDays(date, -bill.reminderLeadDays), remindFrom))
        const planned = [...expenseTrialAlerts(bill, window).map(({ day }) => day), ...dueDays]
        expect(expenseAlerts(bill, window).map(({ day }) => day)).toEqual(
          planned.filter((day) => day <= until),
        )
        const next = planned.filter((day) => day > until).sort()[0]
        if (next) expect(nextAlertDay(bill, window, until)).toBe(next)
      }),
      RUNS,
    )
  })
})

describe('a daily bill from 1970', () => {
  const daily = { cycle: 'custom', customDays: 1, startDate: '1970-01-01', autoPay: true }
  const TODAY = '2047-01-06'

  /** Counts the dates that are looked at, each of which is looked up among the marks. */
  function watched(expense) {
    const seen = new Set()
    const marks = new Proxy(expense.marks, { get: (all, date) => (seen.add(date), all[date]) })
    return { bill: { ...expense, marks }, seen }
  }

  it('finds its next date without visiting the decades that are paid', () => {
    const { bill, seen } = watched(marked(added('2027-01-06', daily), TODAY, '1970-01-01'))
    expect(nextDue(bill, TODAY).date).toBe(TODAY)
    expect(seen.size).toBeLessThan(10)
  })

  it('gives a page of records without visiting the others', () => {
    const { bill, seen } = watched(marked(added('2027-01-06', daily), TODAY, '1970-01-01'))
    const page = recordedDueDatesAfter(bill, TODAY, 3).map(({ date }) => date)
    expect(page).toEqual(['1970-01-01', '2027-01-06', '2027-01-07'])
    expect(seen.size).toBe(3)
  })
})
