import { bill, commitments, dataOf, marked, TODAY } from '@/shared/testing/bills'
import { rememberedCommitments } from './derived'

it('works out a changed expense again and keeps the others’ commitments', () => {
  const [rent, gym] = [bill(), bill({ name: 'Gym' })]
  const before = rememberedCommitments(dataOf([rent, gym]), TODAY)
  const expenses = [marked(rent, [{ dueDate: '2027-01-31', state: 'paid' }]), gym]
  const after = rememberedCommitments(dataOf(expenses), TODAY)
  expect(after).toEqual(commitments(expenses))
  expect(after[1]).toBe(before[1])
})

it('forgets everything at midnight', () => {
  const data = dataOf([bill({ startDate: TODAY, autoPay: true })])
  expect(rememberedCommitments(data, TODAY)[0].next.date).toBe(TODAY)
  expect(rememberedCommitments(data, '2027-01-16')[0].next.date).toBe('2027-02-15')
})
