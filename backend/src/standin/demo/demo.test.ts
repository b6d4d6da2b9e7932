import { fileURLToPath } from 'node:url'
import { createApiClient, unwrap } from '@dueday/api'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { startProcess, type ServerProcess } from '../../testing/server-process'

let demo: ServerProcess
beforeAll(async () => {
  demo = await startProcess(fileURLToPath(new URL('main.ts', import.meta.url)))
}, 180_000)
afterAll(() => demo?.kill())

/** Signs in with what the demo printed. */
async function signIn(role: string) {
  const printed = demo.lines.join('\n')
  const email = new RegExp(`${role}@\\S+`).exec(printed)![0]
  const password = /password (\S+)/.exec(printed)![1]
  let token: string | undefined
  const api = createApiClient({ baseUrl: demo.url, token: () => token })
  token = (await unwrap(api.POST('/auth/login', { body: { email, password } }))).token
  return api
}

const kinds = (items, field) => [...new Set(items.map((item) => item[field]))].sort()

test('the household has 25 bills in two currencies, a history and a shared flat', async () => {
  const api = await signIn('household')
  const { items: bills } = await unwrap(api.GET('/expenses'))
  expect(bills).toHaveLength(25)
  expect(kinds(bills, 'currency')).toEqual(['EUR', 'USD'])
  expect(kinds(bills, 'status')).toEqual(['active', 'cancelled', 'paused', 'trial'])

  const path = bills.find(({ name }) => name === 'Rent')!
  const payments = await unwrap(api.GET('/expenses/{id}/payments', { params: { path } }))
  const paid = payments.items.filter(({ state }) => state === 'paid')
  expect(kinds(paid, 'amountMinor')).toEqual([189_000, 195_000])

  const month = path.nextDueDate!.slice(0, 7)
  const budget = await unwrap(api.GET('/budgets/{month}', { params: { path: { month } } }))
  expect(budget.totalLimitMinor).toBe(200_000)

  const { items: splits } = await unwrap(api.GET('/splits'))
  expect(splits).toHaveLength(5)
  const owing = splits.flatMap(({ members }) => members).filter(({ balance }) => balance.length > 0)
  expect(kinds(owing, 'displayName')).toContain('Lodger')
})

test('the studio has 30 customers in every state, and a recovered payment', async () => {
  const api = await signIn('studio')
  const { items: customers } = await unwrap(api.GET('/customers'))
  expect(customers).toHaveLength(30)
  expect(kinds(customers, 'state')).toEqual([
    'active',
    'cancelled',
    'failed',
    'past_due',
    'trialing',
  ])

  const dashboard = await unwrap(api.GET('/provider/dashboard'))
  expect(dashboard.recoveredThisMonthMinor).toBeGreaterThan(0)
  expect(kinds(dashboard.otherCurrencies, 'currency')).toEqual(['EUR'])
  const [, , early, ...later] = dashboard.revenueByMonth.map(({ amountMinor }) => amountMinor)
  expect(later.at(-2)).toBeGreaterThan(early * 2)
})
