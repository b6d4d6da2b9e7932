import { bill, commitments, TODAY } from '@/shared/testing/bills'
import { filterCommitments, NO_FILTERS, sortCommitments } from './list-view'

const ALL = commitments([
  bill({ name: 'Rent' }),
  bill(
    {
      name: 'Électricité de Łódź',
      category: 'utilities',
      amountMinor: 8640,
      startDate: '2027-01-10',
    },
    '2027-01-01',
  ),
  bill({
    name: 'anime',
    category: 'media',
    amountMinor: 900_000,
    currency: 'JPY',
    trialEndDate: '2027-02-02',
  }),
  bill({ name: 'Fußball', category: 'media', amountMinor: 2000, status: 'paused' }),
])
const names = (items) => items.map(({ name }) => name.split(' ')[0])

it.each([
  ['due', ['Électricité', 'Rent', 'anime', 'Fußball']],
  ['amount', ['Rent', 'Électricité', 'Fußball', 'anime']],
  ['name', ['anime', 'Électricité', 'Fußball', 'Rent']],
])('sorts by %s', (sort, expected) => {
  expect(names(sortCommitments(ALL, sort, 'USD'))).toEqual(expected)
})

it.each([
  [{ search: '  LODZ electricite ' }, ['Électricité']],
  [{ search: 'fussball' }, ['Fußball']],
  [{ search: 'rént' }, ['Rent']],
  [{ search: '.*' }, []],
  [{ category: 'media' }, ['anime', 'Fußball']],
  [{ category: 'media', status: 'trial' }, ['anime']],
  [{ status: 'active' }, ['Rent', 'Électricité']],
  [{ status: 'overdue' }, ['Électricité']],
  [{ status: 'cancelled' }, []],
])('filters by %j', (filters, expected) => {
  expect(names(filterCommitments(ALL, { ...NO_FILTERS, ...filters }, TODAY))).toEqual(expected)
})
