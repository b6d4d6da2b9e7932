import { addDays, DAY_MS, HOUR_MS } from '@dueday/dates'
import { plannedAlerts } from '@dueday/domain'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { bill, idOf, inboxAlert, NOW, USER, withPayments } from '../testing/samples'
import { MAX_PENDING } from './plan'
import { reminderInstant } from './reminder-instant'
import { reviewReminders } from './review'

const dataOf = (expenses) => ({
  userId: USER.id,
  timeZone: 'UTC',
  expenses,
  splits: [],
  subscriptions: [],
})

function review(expenses, { now = NOW, ...input } = {}) {
  return reviewReminders({
    data: dataOf(expenses),
    inbox: [],
    reminderHour: 9,
    now,
    deviceNow: now,
    ledger: { shown: {}, pending: [] },
    firstLoad: false,
    allowed: true,
    pause: async () => {},
    ...input,
  })
}

const iso = (instant) => new Date(instant).toISOString().slice(0, 16)
const times = ({ schedule }, count) => schedule.slice(0, count).map(({ ringsAt }) => iso(ringsAt))
const JANUARY_ALERT = inboxAlert(1, {
  type: 'due_soon',
  keys: [`due_soon:${idOf(1)}:2027-01-31`],
  sentAt: '2027-01-28T09:00:00Z',
})
const AFTER_IT = Date.parse('2027-01-28T09:30:00Z')

test.each([
  ['2027-03-13', 9, 'America/New_York', '2027-03-13T14:00'],
  ['2027-03-14', 9, 'America/New_York', '2027-03-14T13:00'],
  ['2027-03-14', 2, 'America/New_York', '2027-03-14T07:00'],
  ['2027-11-07', 1, 'America/New_York', '2027-11-07T05:00'],
  ['2027-10-03', 2, 'Australia/Lord_Howe', '2027-10-02T15:30'],
  ['2027-06-01', 0, 'Asia/Kathmandu', '2027-05-31T18:15'],
  ['2027-06-01', 23, 'Pacific/Kiritimati', '2027-06-01T09:00'],
])('%s at hour %i in %s is %s UTC', (day, hour, zone, expected) => {
  expect(iso(reminderInstant(day, hour, zone))).toBe(expected)
})

test('an alert whose moment has passed goes at the next reminder hour, unless that is too late', async () => {
  const now = NOW + 2 * HOUR_MS
  expect(times(await review([bill(1, { startDate: '2027-01-16' })], { now }), 1)).toEqual([
    '2027-01-16T09:00',
  ])
  expect(times(await review([bill(1, { startDate: '2027-01-15' })], { now }), 1)).toEqual([
    '2027-02-12T09:00',
  ])
})

test('a trial rings on each of the three days before its end', async () => {
  const trial = bill(1, { startDate: '2027-01-15', trialEndDate: '2027-01-18' })
  const trialAlerts = (await review([trial])).schedule.filter(
    ({ alerts }) => alerts[0]?.type === 'trial_ending',
  )
  expect(trialAlerts.map(({ day }) => day)).toEqual(['2027-01-15', '2027-01-16', '2027-01-17'])
})

test('a phone whose clock is a day ahead rings at the true hour', async () => {
  expect(times(await review([bill(1)], { deviceNow: NOW + DAY_MS + 900 }), 1)).toEqual([
    '2027-01-29T09:00',
  ])
})

test('what has rung is not shown again by an edit, or by the server’s copy', async () => {
  const { ledger, schedule } = await review([bill(1)])
  const later = await review([bill(1, { reminderLeadDays: 1 })], { ledger, now: AFTER_IT })
  expect(times(later, 1)).toEqual(['2027-02-27T09:00'])
  expect(later.rungIds).toEqual([schedule[0].id])

  const synced = await review([bill(1)], {
    ledger: later.ledger,
    now: AFTER_IT + DAY_MS,
    inbox: [JANUARY_ALERT],
  })
  expect(synced.showNow).toEqual([])
})

test('a reminder that this phone missed shows once when a sync brings it, unless the bill is paid', async () => {
  const input = { now: AFTER_IT, inbox: [JANUARY_ALERT] }
  const first = await review([bill(1)], input)
  expect(first.showNow).toEqual([JANUARY_ALERT])
  expect(times(first, 1)).toEqual(['2027-02-25T09:00'])
  expect((await review([bill(1)], { ...input, ledger: first.ledger })).showNow).toEqual([])
  expect((await review([withPayments(bill(1), 1)], input)).showNow).toEqual([])
})

test.each([{ firstLoad: true }, { ledger: undefined }, { allowed: false }])(
  'the inbox does not ring with %o, then or later',
  async (input) => {
    const inbox = [inboxAlert(1)]
    const first = await review([], { inbox, ...input })
    expect(first.showNow).toEqual([])
    expect((await review([], { inbox, ledger: first.ledger })).showNow).toEqual([])
  },
)

test('every alert before the last notification is in exactly one, and two months are covered', async () => {
  const fields = fc.record({
    cycle: fc.constantFrom('weekly', 'monthly', 'yearly'),
    startDate: fc.nat(60).map((days) => addDays('2027-01-15', days)),
    reminderLeadDays: fc.nat(30),
  })
  await fc.assert(
    fc.asyncProperty(
      fc.array(fields, { minLength: 1, maxLength: 200, size: 'max' }),
      async (all) => {
        const expenses = all.map((each, n) => bill(n, each))
        const { schedule } = await review(expenses)
        const last = schedule.at(-1)
        const window = {
          today: '2027-01-15',
          remindFrom: '2027-01-15',
          until: addDays(last.day, -1),
        }

        expect(schedule.length).toBeLessThanOrEqual(MAX_PENDING)
        expect(last.alerts).toEqual([])
        expect(last.day > '2027-03-16').toBe(true)
        expect(schedule.flatMap(({ keys }) => keys).sort()).toEqual(
          plannedAlerts(dataOf(expenses), window)
            .map(({ key }) => key)
            .sort(),
        )
      },
    ),
    { seed: 64, numRuns: 30 },
  )
})

test('planning 1,000 bills pauses before more than a few are read', async () => {
  const read = new Set()
  const watched = (expense) =>
    new Proxy(expense, { get: (target, field) => (read.add(target), target[field]) })
  let most = 0
  async function pause() {
    most = Math.max(most, read.size)
    read.clear()
  }

  const bills = Array.from({ length: 1000 }, (_, n) => watched(bill(n)))
  const { schedule } = await review(bills, { pause })
  await pause()

  expect(schedule[0].keys).toHaveLength(1000)
  expect(most).toBe(10)
})
