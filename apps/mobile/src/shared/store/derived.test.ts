import { monthRange } from '@dueday/dates'
import { entriesIn } from '@dueday/domain'
import { bill, commitments, dataOf, marked, TODAY } from '@/shared/testing/bills'
import { monthEntries, rememberedCommitments } from './derived'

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

it('gives the same list for older data after newer data was asked about', () => {
  const [older, newer] = [dataOf([bill()]), dataOf([bill(), bill({ name: 'Gym' })])]
  const list = rememberedCommitments(older, TODAY)
  expect(rememberedCommitments(newer, TODAY)).toHaveLength(2)
  expect(rememberedCommitments(older, TODAY)).toBe(list)
})

it('keeps the month’s entries as the rules give them, through a payment and a deletion', () => {
  const [rent, gym] = [bill(), bill({ name: 'Gym', cycle: 'weekly', startDate: TODAY })]
  const paid = marked(gym, [{ dueDate: TODAY, state: 'paid' }])
  for (const data of [[rent, gym], [rent, paid], [paid]].map(dataOf)) {
    expect(monthEntries(data, TODAY)).toEqual(entriesIn(data, monthRange('2027-01'), TODAY))
  }
})
