import { TODAY } from '@/shared/testing/bills'
import { cycleText, dueText, leadText } from './texts'

it.each([
  ['2027-01-12', '3 days overdue'],
  ['2027-01-14', '1 day overdue'],
  ['2027-01-15', 'Due today'],
  ['2027-01-16', 'Due tomorrow'],
  ['2027-01-22', 'In 7 days'],
  ['2027-01-23', 'Jan 23'],
  ['2028-01-23', 'Jan 23, 2028'],
])('words %s as "%s"', (date, text) => {
  expect(dueText(date, TODAY)).toBe(text)
})

it('words cycles and lead times', () => {
  expect([1, 10].map((customDays) => cycleText({ cycle: 'custom', customDays }))).toEqual([
    'Every day',
    'Every 10 days',
  ])
  expect([0, 1, 3].map(leadText)).toEqual(['On the day', '1 day before', '3 days before'])
})
