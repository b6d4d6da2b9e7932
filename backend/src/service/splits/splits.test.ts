import { describe, expect, it } from 'vitest'
import { monthlyBill } from '../../testing/server'
import {
  address,
  equally,
  FEB,
  MAR,
  messagesOf,
  sharedRent,
  syncedSplits,
} from '../../testing/splits'

const person = (role: string, fields = {}) => ({ email: address(role), ...fields })

describe('setting up a split', () => {
  it('answers with each member’s share, the extra on the owner', async () => {
    const { owner, url } = await sharedRent({ amountMinor: 10001 })
    const accepted = { inviteState: 'accepted', percent: null, paidForDueDate: null }
    expect((await owner.get(url)).members).toMatchObject(
      [3335, 3333, 3333].map((shareMinor) => ({ shareMinor, ...accepted })),
    )
  })

  it('takes percentages that only add up exactly', async () => {
    const { owner, url } = await sharedRent({ amountMinor: 10000 })
    const members = [
      person('first', { percent: 39.8 }),
      person('owner', { percent: 24.4 }),
      person('second', { percent: 35.8 }),
    ]
    const saved = await owner.put(url, { method: 'percent', members })
    expect(saved.members.map(({ percent, shareMinor }: any) => [percent, shareMinor])).toEqual([
      [24.4, 2440],
      [39.8, 3980],
      [35.8, 3580],
    ])
  })

  it('refuses each mistake by its field, and changes nothing', async () => {
    const { owner, url } = await sharedRent({ amountMinor: 10000 })
    const before = await owner.get(url)
    const two = (a: object, b: object) => [person('owner', a), person('first', b)]
    for (const [method, members, field, message] of [
      [
        'fixed',
        two({ shareMinor: 5000 }, { shareMinor: 4900 }),
        'members',
        'Shares must total 100.00',
      ],
      ['fixed', two({ shareMinor: 10000 }, {}), 'members.1.shareMinor', 'share'],
      ['fixed', two({ shareMinor: 10001 }, { shareMinor: -1 }), 'members.1.shareMinor', 'from 0'],
      ['percent', two({ percent: 50 }, { percent: 49.99 }), 'members', 'Shares must total 100%'],
      [
        'percent',
        two({ percent: 66.667 }, { percent: 33.333 }),
        'members.0.percent',
        'two decimals',
      ],
      ['equal', two({}, { email: ' OWNER@example.test ' }), 'members.1.email', 'already'],
      ['equal', two({}, { email: 'nobody' }), 'members.1.email', 'email address'],
      ['equal', [person('first')], 'members', 'owner'],
      ['equal', Array.from({ length: 51 }, (_, n) => person(`p${n}`)), 'members', 'at most 50'],
    ] as const) {
      const refusal = {
        status: 422,
        body: { fields: { [field]: expect.stringContaining(message) } },
      }
      expect(await owner.send('PUT', url, { method, members })).toMatchObject(refusal)
    }
    expect(await owner.get(url)).toEqual(before)
  })

  it('includes the period now running when asked', async () => {
    const { owner } = await sharedRent()
    const { id: expenseId } = await owner.post(
      '/expenses',
      monthlyBill({ startDate: '2020-01-01' }),
    )
    const { members } = await owner.post('/splits', {
      expenseId,
      ...equally('first'),
      includeRunningPeriod: true,
    })
    expect(members[1].balance).toEqual([{ amountMinor: 250_000, currency: 'USD' }])
  })

  it('refuses a form that was opened before someone left', async () => {
    const { owner, second, url } = await sharedRent()
    const { version } = await owner.get(url)
    await second.post(`${url}/leave`)
    expect(
      (await owner.send('PUT', url, { ...equally('first', 'second'), version })).body.code,
    ).toBe('split_changed')
  })
})

describe('when things change', () => {
  it('follows a price edit that arrives late, and mails the members', async () => {
    const { server, owner, first, billUrl, shares } = await sharedRent()
    await server.moveClock('2027-03-05T12:00:00Z')
    await owner.patch(billUrl, { amountMinor: 12000, editedAt: '2027-02-20T12:00:00Z' })
    expect([await shares(FEB), await shares(MAR)]).toEqual([
      [3000, 3000, 3000],
      [4000, 4000, 4000],
    ])
    expect(server.mailTo(first.email).at(-1)!.text).toContain('It is now $40.00 of $120.00')
  })

  it('keeps an ended split only while money is owed, and carries it on later', async () => {
    const { server, owner, first, second, id, url, expenseId } = await sharedRent()
    await server.moveClock('2027-02-10T12:00:00Z')
    await second.put(`${url}/payments/${FEB}`, { paid: true })
    await owner.delete(url)
    expect([await second.list('/splits'), await first.list('/splits')]).toMatchObject([
      [],
      [{ ended: true }],
    ])
    expect(await messagesOf(first)).toContain('splitEndedOwing')

    await first.put(`${url}/payments/${FEB}`, { paid: true })
    expect((await owner.send('GET', url)).status).toBe(404)
    const again = await owner.post('/splits', { expenseId, ...equally('first') })
    expect(again).toMatchObject({
      id,
      members: [{}, { inviteState: 'invited', paidForDueDate: FEB }],
    })
  })

  it('goes with its bill, leaving members only what they paid', async () => {
    const { server, owner, first, second, url, billUrl } = await sharedRent()
    await server.moveClock('2027-02-10T12:00:00Z')
    await first.put(`${url}/payments/${FEB}`, { paid: true })
    await owner.delete(billUrl)
    for (const user of [owner, first, second])
      expect((await user.send('GET', url)).status).toBe(404)
    expect([await syncedSplits(owner), await syncedSplits(first)]).toMatchObject([
      [],
      [{ status: 'deleted' }],
    ])
    expect(await messagesOf(second)).toContain('splitDeletedOwing')
  })

  it('shows a new name to the others', async () => {
    const { owner, first, url } = await sharedRent()
    await first.patch('/me', { displayName: 'Flatmate' })
    expect((await owner.get(url)).members[1].displayName).toBe('Flatmate')
  })
})

it('fills each page of splits, passing by those that are over', async () => {
  const { owner, id } = await sharedRent()
  const running = [id]
  for (const ends of [true, true, true, false, true, false]) {
    const bill = await owner.post('/expenses', monthlyBill())
    const split = await owner.post('/splits', { expenseId: bill.id, ...equally('first') })
    if (ends) await owner.delete(`/splits/${split.id}`)
    else running.push(split.id)
  }
  const first = await owner.get('/splits?limit=2')
  const second = await owner.get(`/splits?limit=2&cursor=${first.nextCursor}`)
  expect([first, second].map(({ items }) => items.map((split) => split.id))).toEqual([
    running.slice(0, 2),
    running.slice(2),
  ])
  expect(second.nextCursor).toBeNull()
})

it('moves a member’s reminder to their new hour without touching the others’ phones', async () => {
  const { server, owner, first } = await sharedRent()
  const { cursor } = await owner.post('/sync', { cursor: 0, sentAt: 0, edits: [] })
  await first.patch('/me', { reminderHour: 18, timeZone: 'Europe/Berlin' })
  expect((await owner.post('/sync', { cursor, sentAt: 0, edits: [] })).changes).toEqual({})
  await server.moveClock('2027-01-31T12:00:00Z')
  expect((await first.list('/notifications'))[0]).toMatchObject({
    type: 'due_soon',
    sentAt: '2027-01-29T17:00:00.000Z',
  })
})
