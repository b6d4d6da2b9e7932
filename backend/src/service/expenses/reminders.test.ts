import { describe, expect, it } from 'vitest'
import { monthlyBill, startServer } from '../../testing/server'
import { remindBatch } from './reminders'

/** By default rent is due on 31 January, so its reminder is at 09:00 UTC on the 28th. */
async function withBill(fields = {}, { now = '2027-01-06T08:00:00Z', ...profile } = {}) {
  const server = await startServer(now)
  const user = await server.signUpVerified()
  await user.patch('/me', profile)
  const { id } = await user.post('/expenses', monthlyBill(fields))

  /** Moves the clock, and gives each alert so far as "when it was sent > the date it is about". */
  async function sentBy(to, type = 'due_soon') {
    await server.moveClock(to)
    const inbox = (await user.list('/notifications')).filter((alert) => alert.type === type)
    return inbox
      .map(({ sentAt, params }) => `${sentAt.slice(5, 16)} > ${params.date.slice(5)}`)
      .sort()
  }
  return { server, user, id, path: `/expenses/${id}`, sentBy }
}

describe('timing', () => {
  it('reminds at hour 9 three days ahead, in the inbox and by push', async () => {
    const { server, user, id, sentBy } = await withBill()
    expect(await sentBy('2027-01-28T08:59:59Z')).toEqual([])
    expect(await sentBy('2027-01-28T09:00:00Z')).toEqual(['01-28T09:00 > 01-31'])
    const [notification] = await user.list('/notifications')
    expect(notification).toMatchObject({
      refId: id,
      params: { name: 'Rent', amountMinor: 500_000 },
    })
    expect(server.push.sent).toEqual([{ userId: user.id, notification }])
  })

  it('reminds of every date, even while an earlier one is unpaid', async () => {
    const { sentBy } = await withBill()
    expect(await sentBy('2027-04-01T00:00:00Z')).toEqual([
      '01-28T09:00 > 01-31',
      '02-25T09:00 > 02-28',
      '03-28T09:00 > 03-31',
    ])
  })

  it('stays at 09:00 in New York on both sides of a clock change', async () => {
    const bill = { cycle: 'weekly', startDate: '2027-03-13' }
    const { sentBy } = await withBill(bill, { timeZone: 'America/New_York' })
    expect(await sentBy('2027-03-20T00:00:00Z')).toEqual([
      '03-10T14:00 > 03-13',
      '03-17T13:00 > 03-20',
    ])
  })

  it.each([
    ['skipped', 'America/New_York', 2, '03-14', '03-14T07:00'],
    ['skipped in a gap of two hours', 'Antarctica/Troll', 2, '03-28', '03-28T01:00'],
    ['repeated', 'America/New_York', 1, '11-07', '11-07T05:00'],
    ['on the day before in UTC', 'Pacific/Auckland', 9, '08-10', '08-09T21:00'],
  ])('finds an hour that is %s', async (_, timeZone, reminderHour, day, sentAt) => {
    const month = day.slice(0, 2)
    const bill = { cycle: 'yearly', startDate: `2027-${day}`, reminderLeadDays: 0 }
    const { sentBy } = await withBill(bill, {
      timeZone,
      reminderHour,
      now: `2027-${month}-01T00:00:00Z`,
    })
    expect(await sentBy(`2027-${month}-30T00:00:00Z`)).toEqual([`${sentAt} > ${day}`])
  })

  it.each([
    ['2027-01-29T08:00:00Z', ['01-29T09:00 > 01-31']],
    ['2027-01-30T10:00:00Z', ['01-31T09:00 > 01-31']],
    ['2027-01-31T10:00:00Z', []],
  ])('uses the next hour up to the due date for a bill added at %s', async (now, sent) => {
    const { sentBy } = await withBill({}, { now })
    expect(await sentBy('2027-02-05T00:00:00Z')).toEqual(sent)
  })

  it('follows a new hour and zone', async () => {
    const { user, sentBy } = await withBill()
    await user.patch('/me', { reminderHour: 20, timeZone: 'Asia/Kolkata' })
    expect(await sentBy('2027-02-01T00:00:00Z')).toEqual(['01-28T14:30 > 01-31'])
  })
})

describe('once only', () => {
  it('sends one alert when the job runs twice, at once or again from an old state', async () => {
    const { server, sentBy } = await withBill()
    const { context, clock } = server
    clock.set(Date.parse('2027-01-28T09:00:00Z'))
    await Promise.all([remindBatch(context), remindBatch(context)])
    clock.set(Date.parse('2027-01-29T09:00:00Z'))
    await context.db.updateTable('expenses').set({ wakeAt: clock.now() }).execute()
    expect(await remindBatch(context)).toBe(1)
    expect(await sentBy('2027-02-01T00:00:00Z')).toEqual(['01-28T09:00 > 01-31'])
    expect(server.push.sent).toHaveLength(1)
  })

  it('sends nothing again after edits', async () => {
    const { user, path, sentBy } = await withBill()
    await sentBy('2027-01-28T10:00:00Z')
    await user.patch(path, { name: 'Flat', amountMinor: 1, reminderLeadDays: 1, status: 'paused' })
    await user.patch(path, { status: 'active' })
    await user.put(`${path}/payments/2027-01-31`, { state: 'paid' })
    await user.put(`${path}/payments/2027-01-31`, { state: 'due' })
    await user.patch('/me', { reminderHour: 18, timeZone: 'America/Los_Angeles' })
    expect(await sentBy('2027-02-05T00:00:00Z')).toEqual(['01-28T09:00 > 01-31'])
  })

  it('joins dates that share an alert day', async () => {
    const { server, user } = await withBill({
      cycle: 'custom',
      customDays: 1,
      startDate: '2027-01-07',
    })
    await server.moveClock('2027-01-07T12:00:00Z')
    expect((await user.list('/notifications')).map(({ keys }) => keys.length)).toEqual([1, 3])
  })

  it.each([
    ['paid', 'put', '/payments/2027-01-31', { state: 'paid' }],
    ['skipped', 'put', '/payments/2027-01-31', { state: 'skipped' }],
    ['paused', 'patch', '', { status: 'paused' }],
    ['cancelled', 'patch', '', { status: 'cancelled' }],
    ['deleted', 'delete', '', undefined],
  ])('is silent about a bill that was %s', async (_, verb, tail, body) => {
    const { user, path, sentBy } = await withBill()
    await user[verb](path + tail, body)
    expect(await sentBy('2027-02-05T00:00:00Z')).toEqual([])
  })
})

describe('after downtime', () => {
  it.each([
    ['2027-01-30T03:00:00Z', ['01-30T03:00 > 01-31']],
    ['2027-01-31T23:00:00Z', ['01-31T23:00 > 01-31']],
    ['2027-02-01T00:00:00Z', []],
  ])('until %s, sends what is still of use and carries on', async (back, sent) => {
    const { server, sentBy } = await withBill()
    await server.moveClock(back, { downtime: true })
    expect(await sentBy('2027-02-26T00:00:00Z')).toEqual([...sent, '02-25T09:00 > 02-28'])
  })

  it('does not put a waiting alert off because of an edit', async () => {
    const { server, user, path, sentBy } = await withBill()
    server.clock.set(Date.parse('2027-01-31T12:00:00Z'))
    await user.patch(path, { note: 'By transfer' })
    expect(await sentBy('2027-02-05T00:00:00Z')).toEqual(['01-31T12:00 > 01-31'])
  })
})

describe('a trial', () => {
  const trial = { startDate: '2027-01-06', trialEndDate: '2027-01-20' }

  it('is announced on each of the three days before its end', async () => {
    const { sentBy } = await withBill(trial)
    expect(await sentBy('2027-02-01T00:00:00Z', 'trial_ending')).toEqual([
      '01-17T09:00 > 01-20',
      '01-18T09:00 > 01-20',
      '01-19T09:00 > 01-20',
    ])
  })

  it('gets one alert for the days missed in downtime', async () => {
    const { server, sentBy } = await withBill(trial)
    await server.moveClock('2027-01-19T12:00:00Z', { downtime: true })
    expect(await sentBy('2027-02-01T00:00:00Z', 'trial_ending')).toEqual(['01-19T12:00 > 01-20'])
  })

  it('is not announced once cancelled', async () => {
    const { user, path, sentBy } = await withBill(trial)
    await sentBy('2027-01-17T12:00:00Z')
    await user.patch(path, { status: 'cancelled' })
    expect(await sentBy('2027-02-01T00:00:00Z', 'trial_ending')).toEqual(['01-17T09:00 > 01-20'])
  })

  it('turns active at the user’s midnight', async () => {
    const { server, user } = await withBill(trial, { timeZone: 'America/Los_Angeles' })
    await server.moveClock('2027-01-21T07:59:00Z')
    expect(await user.list('/expenses')).toMatchObject([{ status: 'trial' }])
    await server.moveClock('2027-01-21T08:00:00Z')
    expect(await user.list('/expenses')).toMatchObject([{ status: 'active' }])
  })
})

it('sends a bill that pays itself to the phones when a date is paid, and not with a reminder', async () => {
  const { server, user, path } = await withBill({ autoPay: true })
  let cursor = 0
  async function syncedBy(to) {
    await server.moveClock(to)
    const answer = await user.post('/sync', { cursor, sentAt: 0, edits: [] })
    cursor = answer.cursor
    return Object.keys(answer.changes)
  }
  await syncedBy('2027-01-07T00:00:00Z')
  expect(await syncedBy('2027-01-29T00:00:00Z')).toEqual(['notification'])
  expect(await syncedBy('2027-02-02T00:00:00Z')).toEqual(['expense'])

  // February's date then pays itself behind one that stays overdue.
  await user.put(`${path}/payments/2027-01-31`, { state: 'due' })
  await syncedBy('2027-02-27T00:00:00Z')
  expect(await syncedBy('2027-03-02T00:00:00Z')).toEqual(['expense'])
})
