import { bill, TODAY } from '@/shared/testing/bills'
import { nextReminderDay } from './next-reminder'

it.each([
  ['three days ahead', {}, 8, [], '2027-01-28'],
  ['today, while the hour is still to come', { startDate: '2027-01-16' }, 8, [], TODAY],
  ['tomorrow, once the hour has passed', { startDate: '2027-01-16' }, 9, [], '2027-01-16'],
  ['next month’s, when it is too late for today’s bill', { startDate: TODAY }, 9, [], '2027-02-12'],
  [
    'next month’s, when this one was sent',
    { startDate: '2027-01-16' },
    9,
    ['due_soon:Rent:2027-01-16'],
    '2027-02-13',
  ],
  ['the trial’s warning', { trialEndDate: '2027-01-20' }, 8, [], '2027-01-17'],
  ['none for a paused bill', { status: 'paused' }, 8, [], undefined],
])('is %s', (_, fields, hour, sent, day) => {
  expect(nextReminderDay(bill(fields), { date: TODAY, hour }, 9, new Set(sent))).toBe(day)
})
