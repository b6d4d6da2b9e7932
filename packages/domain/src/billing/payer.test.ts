import { expect, it } from 'vitest'
import { subscriptionAlerts } from './payer-alerts'
import { subscriptionCommitment, subscriptionEntries } from './payer-entries'
import { revenueByMonth } from './revenue'

const yoga = {
  id: 's',
  planName: 'Yoga',
  businessName: 'Studio',
  amountMinor: 4000,
  currency: 'USD',
  interval: 'monthly',
  state: 'active',
  anchorDate: '2027-01-31',
  paidPeriods: 1,
  opening: 'charge',
  retryCount: 0,
  nextChargeAt: '2027-02-28T10:00:00.000Z',
  retryReminderDate: null,
}
const year = { from: '2027-01-01', through: '2027-04-30' }
const dates = (changes) =>
  subscriptionEntries({ ...yoga, ...changes }, year).map((e) => `${e.date} ${e.state}`)
const alerts = (changes, today, until) =>
  subscriptionAlerts({ ...yoga, ...changes }, 'UTC', { today, remindFrom: today, until }).map(
    ({ day, type }) => `${day} ${type}`,
  )

it('counts periods from the anchor, clamped to the month’s end', () => {
  expect(dates()).toEqual(['2027-01-31 paid', '2027-02-28 due', '2027-03-31 due', '2027-04-30 due'])
})

it.each(['cancelled', 'failed'])('counts only what was paid once it is %s', (state) => {
  expect(dates({ state })).toEqual(['2027-01-31 paid'])
  expect(subscriptionCommitment({ ...yoga, state })).toBeNull()
  expect(alerts({ state }, '2027-02-01', '2027-12-31')).toEqual([])
})

it('announces each renewal 3 days ahead', () => {
  expect(alerts({}, '2027-02-01', '2027-03-31')).toEqual([
    '2027-02-25 due_soon',
    '2027-03-28 due_soon',
  ])
})

it('announces a trial’s end on each of the 3 days before it', () => {
  const trial = { state: 'trialing', opening: 'trial', paidPeriods: 0 }
  expect(alerts(trial, '2027-01-20', '2027-02-10')).toEqual([
    '2027-01-28 trial_ending',
    '2027-01-29 trial_ending',
    '2027-01-30 trial_ending',
  ])
})

it('foresees the reminder of the coming retry, and no renewal of the period that is owed', () => {
  const pastDue = { state: 'past_due', retryCount: 1, retryReminderDate: '2027-03-01' }
  expect(alerts(pastDue, '2027-02-28', '2027-03-10')).toEqual(['2027-03-01 charge_retry'])
})

it('compares each month’s revenue with the month before', () => {
  const collected = { '2026-12': 3000, '2027-01': 4000, '2027-02': 1000 }
  const months = revenueByMonth((month) => collected[month] ?? 0, '2027-02')
  expect(months[0].month).toBe('2026-03')
  expect(months.slice(-3).map(({ growthPercent }) => growthPercent)).toEqual([null, 33.3, -75])
})

it.each([
  ['active', true],
  ['past_due', false],
])('promises an automatic payment while %s: %s', (state, automatic) => {
  expect(subscriptionCommitment({ ...yoga, state }).next.automatic).toBe(automatic)
})
