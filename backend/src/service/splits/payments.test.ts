import { expect, it } from 'vitest'
import { equally, FEB, MAR, messagesOf, sharedRent } from '../../testing/splits'

const usd = (amountMinor: number) => [{ amountMinor, currency: 'USD' }]

it('marks a share paid once, tells the owner, and undoes it', async () => {
  const { server, owner, first, url } = await sharedRent()
  const paid = await first.put(`${url}/payments/${FEB}`, { paid: true })
  await server.moveClock('2027-02-02T12:00:00Z')
  expect(await first.put(`${url}/payments/${FEB}`, { paid: true })).toEqual(paid)
  expect((await owner.get(url)).members[1]).toMatchObject({ paidForDueDate: FEB, balance: [] })

  expect(await first.put(`${url}/payments/${FEB}`, { paid: false })).toMatchObject({ paidAt: null })
  expect((await owner.get(url)).members[1]).toMatchObject({
    paidForDueDate: null,
    balance: usd(3000),
  })
  expect((await messagesOf(owner)).filter((message) => message.startsWith('share'))).toEqual([
    'sharePaid',
    'shareUnpaid',
  ])
  expect((await first.send('PUT', `${url}/payments/2027-02-02`, { paid: true })).status).toBe(422)
})

it('puts a bill that came in higher into the balance, and settles only what was seen', async () => {
  const { server, owner, first, url, billUrl } = await sharedRent()
  await server.moveClock('2027-03-02T12:00:00Z')
  await first.put(`${url}/payments/${FEB}`, { paid: true })
  await owner.put(`${billUrl}/payments/${FEB}`, { state: 'paid', amountMinor: 12000 })
  expect((await first.send('POST', `${url}/settle`, usd(3000)[0])).body.code).toBe(
    'balance_changed',
  )
  expect((await first.post(`${url}/settle`, usd(4000)[0])).members[1]).toMatchObject({
    balance: [],
    paidForDueDate: MAR,
  })
})

it('does not let a member undo a waiver', async () => {
  const { owner, first, url } = await sharedRent()
  await owner.put(`${url}/payments/${FEB}`, { paid: true, waived: true, email: first.email })
  expect(await first.put(`${url}/payments/${FEB}`, { paid: false })).toMatchObject({
    waivedMinor: 3000,
  })
})

it('nudges someone who is late, once a day', async () => {
  const { server, owner, first, url } = await sharedRent()
  const nudge = async () =>
    (await owner.send('POST', `${url}/nudge`, { email: first.email })).body.code
  expect(await nudge()).toBe('not_late')
  await server.moveClock('2027-02-02T12:00:00Z')
  expect([await nudge(), await nudge()]).toEqual([undefined, 'nudged_today'])
  await server.moveClock('2027-02-03T00:00:00Z')
  await nudge()
  expect((await messagesOf(first)).filter((message) => message === 'splitNudge')).toHaveLength(2)
})

it('reminds members at their own hour, unless they have paid', async () => {
  const { server, first, second, id, url } = await sharedRent()
  await first.patch('/me', { timeZone: 'Asia/Tokyo', reminderHour: 20 })
  await second.put(`${url}/payments/${FEB}`, { paid: true })
  await server.moveClock('2027-02-27T00:00:00Z')
  const reminders = async (user: typeof first) =>
    (await user.list('/notifications')).filter(({ type }) => type === 'due_soon')
  expect(await reminders(first)).toMatchObject([
    { refId: id, sentAt: '2027-02-26T11:00:00.000Z' },
    { keys: [`due_soon:${id}:${FEB}`], sentAt: '2027-01-29T11:00:00.000Z' },
  ])
  expect(await reminders(second)).toMatchObject([{ sentAt: '2027-02-26T09:00:00.000Z' }])
})

it('pages a daily bill from 1970 from the day it was split', async () => {
  const { server, first, url } = await sharedRent({
    cycle: 'custom',
    customDays: 1,
    startDate: '1970-01-01',
  })
  await server.moveClock('2027-01-09T12:00:00Z', { downtime: true })
  const paged = []
  for (let query = '?limit=5'; query;) {
    const { items, nextCursor } = await first.get(`${url}/payments${query}`)
    paged.push(...items)
    query = nextCursor && `?limit=5&cursor=${nextCursor}`
  }
  expect(paged).toHaveLength(4 * 3)
  expect(paged).toEqual(await first.list(`${url}/payments`))
})

it('loses no payment when everyone pays, edits and leaves at once', async () => {
  const { server, owner, first, second, url, billUrl, shares } = await sharedRent()
  await server.moveClock('2027-03-10T12:00:00Z')
  const pay = (user: typeof owner, date: string, email?: string) =>
    user.put(`${url}/payments/${date}`, { paid: true, email })
  await Promise.all([
    ...[FEB, MAR].flatMap((date) => [
      pay(first, date),
      pay(second, date),
      pay(owner, date, first.email),
    ]),
    owner.patch(billUrl, { amountMinor: 10001 }),
    owner.put(url, equally('first', 'guest')),
    second.post(`${url}/leave`),
  ])
  const rows = (await owner.list(`${url}/payments`)).filter(
    ({ dueDate, email }) => dueDate <= MAR && email !== owner.email,
  )
  expect(rows.map(({ paidMinor }) => paidMinor)).toEqual([3000, 3000, 3000, 3000])
  expect(await shares('2027-04-01')).toEqual([3335, 3333, 3333])
})

it('makes one split of two requests at once, and gives a link to one of two takers', async () => {
  const { server, owner, url, expenseId } = await sharedRent()
  await owner.delete(url)
  const create = () => owner.send('POST', '/splits', { expenseId, ...equally('guest') })
  const created = await Promise.all([create(), create()])
  expect(created.map(({ status }) => status).sort()).toEqual([201, 409])

  const token = (await owner.get(url)).members[1].inviteUrl.split('token=')[1]
  const takers = [await server.signUp('one@example.test'), await server.signUp('two@example.test')]
  const answers = await Promise.all(
    takers.map((taker) => taker.send('POST', `${url}/accept`, { token })),
  )
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 404])
})
