import { dates } from './dates'

it.each([
  ['2027-02-26', '2 days ago'],
  ['2027-02-27', 'yesterday'],
  ['2027-02-28', 'today'],
  ['2027-03-01', 'tomorrow'],
  ['2027-03-03', 'in 3 days'],
])('on 28 February calls %s "%s"', (date, words) => {
  expect(dates.relative(date, '2027-02-28')).toBe(words)
})
