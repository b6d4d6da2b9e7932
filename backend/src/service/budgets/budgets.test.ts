import { describeAlert } from '@dueday/i18n'
import { expect, test } from 'vitest'
import { findUsers } from '../../repository/users'
import { monthlyBill, startServer } from '../../testing/server'
import { sharedRent } from '../../testing/splits'
import { texts } from '../texts'
import { transact } from '../work'
import { eraseBudgets } from './budgets'

const JANUARY = '/budgets/2027-01'

async function budgeted(limits = {}, now?: string, profile = {}) {
  const server = await startServer(now)
  const owner = await server.signUp(undefined, profile)
  const budget = await owner.put(JANUARY, { totalLimitMinor: 2_000_000, ...limits })
  const alerts = async () =>
    (await owner.list('/notifications')).filter(({ type }) => type === 'over_budget').reverse()
  return {
    server,
    owner,
    budget,
    alerts,
    titles: async () => (await alerts()).map((alert) => describeAlert(texts, alert, 'en').title),
    add: (amountMinor: number, fields = {}) =>
      owner.post('/expenses', monthlyBill({ amountMinor, ...fields })),
    mark: (bill: any, state = 'paid') =>
      owner.put(`/expenses/${bill.id}/payments/2027-01-31`, { state }),
  }
}

test('21,000.00 against a budget of 20,000.00 brings one alert', async () => {
  const { server, owner, budget, add, alerts } = await budgeted()
  await add(2_000_000)
  expect(await alerts()).toEqual([])

  await add(100_000)
  expect(await owner.get(JANUARY)).toMatchObject({ projectedMinor: 2_100_000, paidMinor: 0 })
  const [alert] = await alerts()
  expect(alert.refId).toBe(budget.id)
  expect(describeAlert(texts, alert, 'en')).toEqual({
    title: 'January is over budget',
    body: '$21,000.00 falls due in January, and your limit is $20,000.00.',
  })

  await server.moveClock('2027-01-20T12:00:00Z')
  await add(100)
  await owner.put(JANUARY, { totalLimitMinor: 1_900_000 })
  expect(await alerts()).toHaveLength(1)
})

test('the second alert comes when payments reach the limit', async () => {
  const { server, add, mark, titles } = await budgeted()
  const [rent, gym] = [await add(2_000_000), await add(100)]
  await server.moveClock('2027-01-07T12:00:00Z')
  await mark(gym)
  await mark(gym, 'due')
  expect(await titles()).toHaveLength(1)
  await mark(rent)
  expect(await titles()).toEqual(['January is over budget', 'Your January budget is used up'])
})

test.each([
  ['2027-01-06', '2027-01-07'],
  ['2027-01-31', '2027-02-01'],
])('when both fall on %s, the second waits for %s', async (day, nextDay) => {
  const { server, add, mark, titles } = await budgeted({}, `${day}T08:00:00Z`)
  await mark(await add(2_100_000, { cycle: 'yearly' }))
  await server.moveClock(`${day}T23:59:00Z`)
  expect(await titles()).toEqual(['January is over budget'])
  await server.moveClock(`${nextDay}T00:00:00Z`)
  expect(await titles()).toEqual(['January is over budget', 'Your January budget is used up'])
})

test('a bill that pays itself brings the second alert with no request', async () => {
  const { server, add, titles } = await budgeted()
  await add(2_000_000, { startDate: '2027-01-10', autoPay: true })
  await server.moveClock('2027-01-11T12:00:00Z')
  expect(await titles()).toEqual(['Your January budget is used up'])
})

test('each limit has alerts of its own', async () => {
  const { add, titles } = await budgeted({ categoryLimits: { housing: 100, media: 100 } })
  await add(2_100_000, { category: 'housing' })
  expect((await titles()).sort()).toEqual(['Housing is over budget', 'January is over budget'])
})

test('a budget carries into later months, which begin in the user’s zone', async () => {
  const { server, owner, add, titles } = await budgeted({}, undefined, { timeZone: 'Asia/Tokyo' })
  await owner.put('/budgets/2027-03', { totalLimitMinor: 3_000_000 })
  await add(2_100_000, { startDate: '2027-02-10' })
  await server.moveClock('2027-01-31T14:59:00Z')
  expect(await titles()).toEqual([])
  await server.moveClock('2027-01-31T15:00:00Z')
  expect(await titles()).toEqual(['February is over budget'])

  expect(await owner.get('/budgets/2027-02')).toMatchObject({ month: '2027-02', setFor: '2027-01' })
  expect((await owner.get('/budgets/2027-04')).totalLimitMinor).toBe(3_000_000)
  expect((await owner.send('GET', '/budgets/2026-12')).status).toBe(404)
})

test('skipped dates and other currencies do not count', async () => {
  const { owner, add, mark } = await budgeted()
  await add(700)
  await add(5000, { currency: 'EUR' })
  await mark(await add(900), 'skipped')
  expect((await owner.get(JANUARY)).projectedMinor).toBe(700)
})

test('each side of a split counts its own share, and hears when that grows', async () => {
  const { owner, first, billUrl } = await sharedRent({ startDate: '2027-01-20' })
  for (const user of [owner, first]) {
    expect((await user.put(JANUARY, { totalLimitMinor: 3000 })).projectedMinor).toBe(3000)
  }
  await owner.patch(billUrl, { amountMinor: 12_000 })
  const alerts = (await first.list('/notifications')).filter(({ type }) => type === 'over_budget')
  expect(alerts).toMatchObject([{ params: { projectedMinor: 4000 } }])
})

test.each([
  [JANUARY, { totalLimitMinor: 0 }],
  [JANUARY, { totalLimitMinor: 10.5 }],
  [JANUARY, { totalLimitMinor: 100, categoryLimits: { pets: 100 } }],
  [JANUARY, { totalLimitMinor: 100, categoryLimits: { media: -1 } }],
  ['/budgets/2027-13', { totalLimitMinor: 100 }],
])('%s refuses %j and keeps what was saved', async (url, body) => {
  const { owner, budget } = await budgeted()
  expect((await owner.send('PUT', url, body)).status).toBe(422)
  expect(await owner.get(JANUARY)).toEqual(budget)
})

test('a budget reaches only its owner’s phones, until it is erased', async () => {
  const { server, owner, budget } = await budgeted()
  const other = await server.signUp('other@example.test')
  const synced = async (user: any) =>
    (await user.post('/sync', { cursor: 0, sentAt: 0, edits: [] })).changes.budget
  await owner.put(JANUARY, { totalLimitMinor: 999_999_999_999 })
  expect((await synced(owner)).saved).toMatchObject([
    { id: budget.id, totalLimitMinor: 999_999_999_999 },
  ])
  expect(await synced(other)).toBeUndefined()
  expect((await other.send('GET', JANUARY)).status).toBe(404)

  await transact(server.context, async (work) => {
    for (const user of await findUsers(work.db, [owner.id])) await eraseBudgets(work, user)
  })
  expect(await synced(owner)).toEqual({ saved: [], removed: [budget.id] })
})

test('a removed budget leaves no earlier one in its place, and later ones stay', async () => {
  const { owner, budget, add, alerts } = await budgeted()
  const december = await owner.put('/budgets/2026-12', { totalLimitMinor: 100 })
  await owner.put('/budgets/2027-03', { totalLimitMinor: 300 })
  const { cursor } = await owner.post('/sync', { cursor: 0, sentAt: 0, edits: [] })

  await owner.delete(JANUARY)
  await add(9_000_000)
  expect((await owner.send('GET', JANUARY)).status).toBe(404)
  expect((await owner.get('/budgets/2027-04')).totalLimitMinor).toBe(300)
  expect(await alerts()).toEqual([])
  const { changes } = await owner.post('/sync', { cursor, sentAt: 0, edits: [] })
  expect(changes.budget.removed.sort()).toEqual([budget.id, december.id].sort())
})

test('dates from before a bill was added are no recorded payments', async () => {
  const { server, owner, add, titles } = await budgeted()
  await add(2_100_000, { startDate: '2027-01-01' })
  await server.moveClock('2027-01-20T12:00:00Z')
  expect(await owner.get(JANUARY)).toMatchObject({ paidMinor: 2_100_000 })
  expect(await titles()).toEqual(['January is over budget'])
})

test('a bill that pays itself on the last day can use the month up', async () => {
  const { server, add, alerts } = await budgeted()
  await add(2_000_000, { autoPay: true })
  await server.moveClock('2027-02-10T12:00:00Z')
  expect(await alerts()).toMatchObject([
    { message: 'budgetSpent', params: { month: '2027-01' }, sentAt: '2027-02-01T00:00:00.000Z' },
  ])
})

test('users who are checked together each get their own alert', async () => {
  const { server, owner, add } = await budgeted()
  const other = await server.signUp('other@example.test')
  await other.put(JANUARY, { totalLimitMinor: 100 })
  await add(2_100_000, { startDate: '2027-02-20' })
  await other.post('/expenses', monthlyBill({ startDate: '2027-02-20' }))
  await server.moveClock('2027-02-03T12:00:00Z')
  for (const user of [owner, other]) {
    expect(await user.list('/notifications')).toMatchObject([{ message: 'budgetExceeded' }])
  }
})
