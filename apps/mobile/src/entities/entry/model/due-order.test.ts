import { bill, commitments } from '@/shared/testing/bills'
import { inDueOrder } from './due-order'

it('drops what is gone and places what is new, whatever it sorted before', () => {
  const [rent, gym, water] = commitments([
    bill({ startDate: '2027-01-31' }),
    bill({ name: 'Gym', startDate: '2027-01-20' }),
    bill({ name: 'Water', startDate: '2027-01-16' }),
  ])
  expect(inDueOrder([rent, gym])).toEqual([gym, rent])
  expect(inDueOrder([rent, water])).toEqual([water, rent])
})
