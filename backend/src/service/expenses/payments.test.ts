import { expect, it } from 'vitest'
import { monthlyBill, startServer } from '../../testing/server'

async function withBill(fields = {}, profile = {}) {
  const server = await startServer()
  const user = await server.signUpVerified(undefined, profile)
  const path = `/expenses/${(await user.post('/expenses', monthlyBill(fields))).id}`
  return {
    server,
    user,
    path,
    mark: (date, state = 'paid', rest = {}) =>
      user.put(`${path}/payments/${date}`, { state, ...rest }),
    records: () => user.list(`${path}/payments`),
    nextDueDate: async () => (await user.list('/expenses'))[0].nextDueDate,
  }
}

it('makes one record and one advance of a date paid twice', async () => {
  const { server, mark, records, nextDueDate } = await withBill()
  const record = await mark('2027-01-31')
  expect(record).toMatchObject({ paidAt: '2027-01-06T08:00:00.000Z', amountMinor: 500_000 })
  await server.moveClock('2027-01-07T08:00:00Z')
  await Promise.all([mark('2027-01-31'), mark('2027-01-31')])
  expect(await records()).toEqual([record])
  expect(await nextDueDate()).toBe('2027-02-28')
})

it('skips a date and takes it back', async () => {
  const { mark, nextDueDate } = await withBill()
  expect(await mark('2027-01-31', 'skipped')).toMatchObject({ state: 'skipped', paidAt: null })
  expect(await nextDueDate()).toBe('2027-02-28')
  await mark('2027-01-31', 'due')
  expect(await nextDueDate()).toBe('2027-01-31')
})

it('refuses a day on which nothing is due', async () => {
  const { user, path, records } = await withBill()
  const answer = await user.send('PUT', `${path}/payments/2027-01-30`, { state: 'paid' })
  expect(answer).toMatchObject({ status: 422, body: { fields: { dueDate: expect.any(String) } } })
  expect(await records()).toEqual([])
})

it('applies a new price to open dates from today on, and another amount to its date', async () => {
  const { server, user, path, mark, records } = await withBill({
    cycle: 'weekly',
    amountMinor: 100,
  })
  await server.moveClock('2027-02-07T12:00:00Z')
  await mark('2027-02-14')
  await user.patch(path, { amountMinor: 120 })
  await mark('2027-02-21', 'paid', { amountMinor: 140 })
  for (const date of ['2027-01-31', '2027-02-07', '2027-02-14', '2027-02-28']) await mark(date)
  expect((await records()).map(({ amountMinor }) => amountMinor)).toEqual([100, 120, 100, 140, 120])
})

it('keeps history and overdue dates through a new schedule', async () => {
  const { server, user, path, mark, records } = await withBill()
  const record = await mark('2027-01-31')
  await server.moveClock('2027-03-05T12:00:00Z')
  const { upcoming } = await user.patch(path, { cycle: 'weekly', startDate: '2027-03-01' })
  expect(upcoming.slice(0, 3)).toEqual(['2027-02-28', '2027-03-08', '2027-03-15'])
  expect(await records()).toEqual([record])
})

it('records auto-pay once the user’s day has ended', async () => {
  const { server, records, nextDueDate } = await withBill(
    { autoPay: true },
    { timeZone: 'Asia/Tokyo' },
  )
  await server.moveClock('2027-01-31T14:59:00Z')
  expect([await records(), await nextDueDate()]).toEqual([[], '2027-01-31'])
  await server.moveClock('2027-01-31T15:00:00Z')
  expect(await records()).toMatchObject([{ state: 'paid', paidAt: '2027-01-31T15:00:00.000Z' }])
  expect(await nextDueDate()).toBe('2027-02-28')
})

it('lets a person overrule auto-pay, and keeps its records when it is turned off', async () => {
  const { server, user, path, mark, records, nextDueDate } = await withBill({ autoPay: true })
  await mark('2027-01-31', 'skipped')
  await server.moveClock('2027-04-02T12:00:00Z', { downtime: true })
  expect(await nextDueDate()).toBe('2027-04-30')
  await mark('2027-03-31', 'due')
  await user.patch(path, { autoPay: false })
  expect((await records()).map(({ state }) => state)).toEqual(['skipped', 'paid', 'due'])
  expect(await nextDueDate()).toBe('2027-03-31')
})

it('pages records oldest first', async () => {
  const { user, path, mark } = await withBill()
  const dates = ['2027-01-31', '2027-02-28', '2027-03-31']
  for (const date of dates.toReversed()) await mark(date)
  const first = await user.get(`${path}/payments?limit=2`)
  const second = await user.get(`${path}/payments?limit=2&cursor=${first.nextCursor}`)
  expect([...first.items, ...second.items].map(({ dueDate }) => dueDate)).toEqual(dates)
  expect(second.nextCursor).toBeNull()
})

it('refuses a cursor that is no date', async () => {
  const { user, path } = await withBill()
  expect(await user.send('GET', `${path}/payments?cursor=later`)).toMatchObject({
    status: 422,
    body: { fields: { cursor: expect.any(String) } },
  })
})
