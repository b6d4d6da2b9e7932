import { bill, dataOf, marked, TODAY } from '@/shared/testing/bills'
import { agendaOf, paidToday } from './agenda'

const agenda = (expenses) => agendaOf(dataOf(expenses), TODAY)
const lines = (entries) => entries.map(({ name, date }) => `${name} ${date}`)

it('lists overdue bills apart, oldest first, without using up the next five', () => {
  const coming = [21, 15, 20, 16, 19, 18].map((day) =>
    bill({ name: `Day ${day}`, startDate: `2027-01-${day}` }),
  )
  const late = [
    bill({ name: 'Water', startDate: '2027-01-14' }, '2027-01-01'),
    bill({ name: 'Gym', startDate: '2026-12-02' }, '2026-12-01'),
  ]
  const { overdue, next } = agenda([...coming, ...late])
  expect(lines(overdue)).toEqual(['Gym 2026-12-02', 'Water 2027-01-14'])
  expect(next.map(({ name }) => name)).toEqual(['Day 15', 'Day 16', 'Day 18', 'Day 19', 'Day 20'])
})

it('leaves out paused and cancelled bills', () => {
  const stopped = [bill({ status: 'paused' }), bill({ name: 'Gym', status: 'cancelled' })]
  expect(agenda(stopped)).toEqual({ overdue: [], next: [], trials: [] })
})

it('keeps what was paid today at hand, with the amount that was paid', () => {
  const rent = marked(bill(), [{ dueDate: '2027-01-31', state: 'paid', amountMinor: 99 }])
  const { next } = agenda([rent])
  expect(lines(next)).toEqual(['Rent 2027-02-28'])
  expect(paidToday(dataOf([rent]), TODAY)).toMatchObject([
    { date: '2027-01-31', state: 'paid', amountMinor: 99 },
  ])
})

it('counts neither a skip nor an earlier day’s payment as paid today', () => {
  const skipped = marked(bill(), [{ dueDate: '2027-01-31', state: 'skipped' }])
  const earlier = marked(
    bill({ name: 'Gym' }, '2027-01-01'),
    [{ dueDate: '2027-01-31', state: 'paid' }],
    '2027-01-14',
  )
  expect(paidToday(dataOf([skipped, earlier]), TODAY)).toEqual([])
})
