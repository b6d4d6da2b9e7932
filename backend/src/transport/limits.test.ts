import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { allRoutes } from '../features'
import { monthlyBill, PASSWORD, startServer } from '../testing/server'
import { createApi } from './server'

test('the 2,001st expense is refused until another is deleted', async () => {
  const owner = await (await startServer()).signUp()
  const { id, upcoming: _upcoming, ...fields } = await owner.post('/expenses', monthlyBill())
  const refused = []
  for (let batch = 0; batch < 10; batch += 1) {
    const edits = Array.from({ length: 200 }, () => ({
      id: randomUUID(),
      at: 0,
      kind: 'create',
      expenseId: randomUUID(),
      fields,
    }))
    refused.push(...(await owner.post('/sync', { cursor: batch * 200, sentAt: 0, edits })).refused)
  }
  expect(refused.map(({ error }) => error.code)).toEqual(['too_many_expenses'])
  expect((await owner.send('POST', '/expenses', monthlyBill())).status).toBe(409)
  await owner.delete(`/expenses/${id}`)
  expect((await owner.send('POST', '/expenses', monthlyBill())).status).toBe(201)
})

test('a JSON body over 1 MB is refused', async () => {
  const owner = await (await startServer()).signUp()
  const answer = await owner.send('POST', '/expenses', monthlyBill({ note: 'x'.repeat(2 ** 20) }))
  expect(answer).toMatchObject({ status: 413, body: { code: 'too_large' } })
})

test.each([
  { trusted: undefined, status: 429 },
  { trusted: ['127.0.0.1'], status: 200 },
])(
  'a forwarded address counts only from a trusted proxy: $trusted',
  async ({ trusted, status }) => {
    const server = await startServer(undefined, { rateLimited: true })
    const { email } = await server.signUp()
    const api = createApi(server.context, allRoutes, trusted)
    const logIn = (password: string, client: string) =>
      api.inject({
        method: 'POST',
        url: '/auth/login',
        payload: { email, password },
        headers: { 'x-forwarded-for': client },
      })
    for (let guess = 0; guess < 10; guess += 1) await logIn('a wrong guess', '127.0.0.2')
    expect((await logIn(PASSWORD, '127.0.0.3')).statusCode).toBe(status)
  },
)

test('a refusal does not send a long input back', async () => {
  const owner = await (await startServer()).signUp()
  const long = 'x'.repeat(5000)
  const budget = { totalLimitMinor: 1, categoryLimits: { [long]: 1 } }
  const answers = [
    await owner.send('GET', `/expenses/${long}`),
    await owner.send('GET', `/expenses/%E0${long}`),
    await owner.send('PUT', '/budgets/2027-01', budget),
  ]
  expect(answers.map(({ status }) => status)).toEqual([404, 404, 422])
  expect(JSON.stringify(answers).length).toBeLessThan(1000)
})

test('a refusal for too many tries says when to come back, and is not cached', async () => {
  const { api } = await startServer(undefined, { rateLimited: true })
  const ask = () =>
    api.inject({ method: 'POST', url: '/auth/code', payload: { email: 'a@b.test' } })
  for (let count = 0; count < 6; count += 1) await ask()
  expect(await ask()).toMatchObject({
    statusCode: 429,
    headers: { 'retry-after': '3600', 'cache-control': 'no-store' },
  })
})

test('deep nesting is refused, but brackets in a text are not nesting', async () => {
  const owner = await (await startServer()).signUp()
  const deep = JSON.parse('['.repeat(32) + ']'.repeat(32))
  const refused = await owner.send('POST', '/expenses', monthlyBill({ name: 'a\\', extra: deep }))
  expect(refused).toMatchObject({ status: 422, body: { message: 'Nest at most 32 levels deep' } })
  const note = `"${'[{'.repeat(100)}`
  expect(await owner.post('/expenses', monthlyBill({ note, extra: deep[0] }))).toMatchObject({
    note,
  })
})
