import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { applyExpenseEdit, CATEGORIES, newExpense } from '../expenses'
import { commitmentsOf } from '../personal'
import { story } from '../splits/testing/story'
import { monthlyCosts, spendingByMonth } from '.'

const TODAY = '2027-01-15'
const STAMP = { at: 1, on: TODAY }
const USUAL = {
  name: 'Bill',
  amountMinor: 1000,
  currency: 'USD',
  cycle: 'monthly',
  customDays: null,
  startDate: '2027-01-31',
  trialEndDate: null,
  category: 'other',
  reminderLeadDays: 3,
  status: 'active',
  autoPay: false,
  note: null,
}

const bill = (fields) => newExpense('bill', { ...USUAL, ...fields }, STAMP)
const dataOf = (expenses) => ({
  userId: 'owner',
  timeZone: 'UTC',
  expenses,
  splits: [],
  subscriptions: [],
})
const barsOf = (...expenses) =>
  spendingByMonth(dataOf(expenses), 'USD', TODAY).map(({ amountMinor }) => amountMinor)
const costsOf = (...bills) => monthlyCosts(commitmentsOf(dataOf(bills.map(bill)), TODAY), 'USD')

describe('spending by month', () => {
  it('covers the 12 months ending with this one', () => {
    const months = spendingByMonth(dataOf([]), 'USD', TODAY).map(({ month }) => month)
    expect([months.length, months[0], months[11]]).toEqual([12, '2026-02', '2027-01'])
  })

  it('puts each amount in the month it falls due, later this month included', () => {
    const yearly = bill({ amountMinor: 6900, cycle: 'yearly', startDate: '2025-03-10' })
    expect(barsOf(yearly, bill({ startDate: '2026-11-30' }))).toEqual([
      0, 6900, 0, 0, 0, 0, 0, 0, 0, 1000, 1000, 1000,
    ])
  })

  it('leaves out skipped dates and other currencies', () => {
    const skip = { kind: 'mark', dates: [{ dueDate: '2027-01-31', state: 'skipped' }] }
    const skipped = applyExpenseEdit('bill', bill({}), skip, { ...STAMP, at: 2 })
    expect(barsOf(skipped, bill({ currency: 'EUR' }), bill({ amountMinor: 7 })).at(-1)).toBe(7)
  })
})

describe('monthly costs', () => {
  it('rounds each bill once and ranks the categories', () => {
    const yearly = { amountMinor: 6900, cycle: 'yearly', category: 'software' }
    expect(costsOf(yearly, { cycle: 'weekly' }, { cycle: 'weekly' }).categories).toEqual([
      { category: 'other', amountMinor: 8666, percent: 94 },
      { category: 'software', amountMinor: 575, percent: 6 },
    ])
  })

  it('counts a trial, but nothing paused or cancelled', () => {
    const trial = { amountMinor: 300, trialEndDate: '2027-02-10' }
    expect(costsOf(trial, { status: 'paused' }, { status: 'cancelled' }).totalMinor).toBe(300)
  })

  it('lists other currencies apart, unconverted', () => {
    const costs = costsOf({ currency: 'JPY' }, { currency: 'EUR', cycle: 'quarterly' })
    expect(costs).toMatchObject({
      totalMinor: 0,
      categories: [],
      foreign: [
        { currency: 'EUR', monthlyMinor: 333 },
        { currency: 'JPY', monthlyMinor: 1000 },
      ],
    })
  })

  it('has categories that add up to the total', () => {
    const anyBill = fc.record({
      amountMinor: fc.integer({ min: 1, max: 999_999_999 }),
      category: fc.constantFrom(...CATEGORIES),
      currency: fc.constantFrom('USD', 'EUR'),
      cycle: fc.constantFrom('weekly', 'monthly', 'yearly'),
    })
    const addsUp = fc.property(fc.array(anyBill), (bills) => {
      const { categories, totalMinor } = costsOf(...bills)
      expect(categories.reduce((sum, each) => sum + each.amountMinor, 0)).toBe(totalMinor)
    })
    fc.assert(addsUp, { seed: 12, numRuns: 50 })
  })
})

it.each(['owner', 'a'])('counts only the share that %s has of a split bill', (userId) => {
  const { split } = story().equally('a', 'b')
  const expenses = userId === 'owner' ? [bill({ amountMinor: 9000, startDate: '2027-02-01' })] : []
  const data = { ...dataOf(expenses), userId, splits: [split] }
  expect(spendingByMonth(data, 'USD', '2027-02-10').at(-1).amountMinor).toBe(3000)
  expect(monthlyCosts(commitmentsOf(data, TODAY), 'USD').totalMinor).toBe(3000)
})
