import { expect, it } from 'vitest'
import { isTimeZone, localTime } from './local-time'

it.each([
  ['2027-08-01T06:59:59Z', 'America/Los_Angeles', '2027-07-31', 23],
  ['2027-08-01T07:00:00Z', 'America/Los_Angeles', '2027-08-01', 0],
  ['2027-12-31T11:00:00Z', 'Pacific/Auckland', '2028-01-01', 0],
  ['2027-01-06T18:15:00Z', 'Asia/Kathmandu', '2027-01-07', 0],
  ['2027-03-14T06:59:00Z', 'America/New_York', '2027-03-14', 1],
  ['2027-03-14T07:00:00Z', 'America/New_York', '2027-03-14', 3],
])('reads %s in %s', (instant, zone, date, hour) => {
  expect(localTime(Date.parse(instant), zone)).toEqual({ date, hour })
})

it('takes zone names but not offsets, which miss clock changes', () => {
  const names = ['Europe/Berlin', 'utc', '+02:00', 'Europe/Atlantis', '']
  expect(names.filter(isTimeZone)).toEqual(['Europe/Berlin', 'utc'])
})
