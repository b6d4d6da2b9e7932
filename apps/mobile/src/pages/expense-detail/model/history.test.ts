import { bill, marked, TODAY } from '@/shared/testing/bills'
import { settledDates } from './history'

const lines = (expense, count) =>
  settledDates(expense, TODAY, count).map(
    ({ date, state, settledBy }) => `${date} ${state} ${settledBy}`,
  )

it('shows dates from before the bill was added as paid, under those settled early', () => {
  const rent = marked(bill({ startDate: '2026-11-30' }), [
    { dueDate: '2027-02-28', state: 'skipped' },
  ])
  expect(lines(rent, 10)).toEqual([
    '2027-02-28 skipped person',
    '2026-12-30 paid history',
    '2026-11-30 paid history',
  ])
})

it('looks back as far as it takes to fill the page, and no further', () => {
  const yearly = bill({ cycle: 'yearly', startDate: '1970-06-01' })
  expect(lines(yearly, 20).at(-1)).toBe('2007-06-01 paid history')
  expect(lines(yearly, 100)).toHaveLength(57)
})
