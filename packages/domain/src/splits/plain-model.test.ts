import { addDays } from '@dueday/dates'
import fc from 'fast-check'
import { expect, it } from 'vitest'
import { plainDueDates } from '../expenses/testing/plain-model'
import { periodsIn } from './periods'
import { story } from './testing/story'

const ROLES = ['first', 'second', 'third']
const START = '2027-01-15'

const roles = fc.constantFrom(...ROLES)
const amounts = fc.integer({ min: 1, max: 99_999 })
const back = fc.nat(6)
const steps = fc.tuple(
  fc.integer({ min: 1, max: 20 }),
  fc.oneof(
    fc.record({ price: amounts }),
    fc.record({ correct: amounts, back }),
    fc.record({ leave: roles }),
    { arbitrary: fc.record({ pay: roles, back }), weight: 4 },
  ),
)

/** Keeps its own books: who shares from which day, and what each has handed over for each date. */
function live(customDays, later) {
  const rent = story({ cycle: 'custom', customDays, startDate: START }).equally(...ROLES)
  const leftOn = {}
  const paid = {}
  const dates = () => plainDueDates(rent.split.bill, START, rent.today, rent.today)
  const sharing = (date) => ROLES.filter((role) => !(leftOn[role] <= date))
  const shareOf = (role, { date, amountMinor }) =>
    sharing(date).includes(role) ? Math.floor(amountMinor / (sharing(date).length + 1)) : 0

  for (const [wait, step] of later) {
    rent.on(addDays(rent.today, wait))
    const due = dates().at(-1 - step.back)
    if (step.price) rent.change({ amountMinor: step.price })
    else if (step.correct && due) rent.correct(due.date, step.correct)
    else if (step.leave && !leftOn[step.leave]) {
      rent.exit(step.leave, 'left')
      leftOn[step.leave] = rent.today
    } else if (step.pay && due && sharing(due.date).includes(step.pay)) {
      rent.pay(step.pay, due.date)
      const key = step.pay + due.date
      paid[key] = Math.max(paid[key] ?? 0, shareOf(step.pay, due))
    }
  }
  const owed = (role, due) => shareOf(role, due) - (paid[role + due.date] ?? 0)
  return { rent, dates: dates(), owed }
}

it('agrees with books kept date by date', () => {
  const lives = fc.array(steps, { maxLength: 25, size: 'max' })
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 31 }), lives, (customDays, later) => {
      const { rent, dates, owed } = live(customDays, later)
      const balances = ROLES.flatMap((role) => {
        const total = dates.reduce((sum, due) => sum + owed(role, due), 0)
        return total === 0 ? [] : [[role, `${total} USD`]]
      })
      expect(rent.balances()).toEqual(Object.fromEntries(balances))

      const periods = periodsIn(rent.split, { from: START, through: rent.today }, rent.today)
      const sums = periods.map(({ lines }) => lines.reduce((sum, one) => sum + one.shareMinor, 0))
      expect(sums).toEqual(dates.map(({ amountMinor }) => amountMinor))
    }),
    { seed: 1, numRuns: 100 },
  )
})
