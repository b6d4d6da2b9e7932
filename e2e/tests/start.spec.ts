import { fileURLToPath } from 'node:url'
import { expect, test } from '@playwright/test'
import { startProcess } from '../../backend/src/testing/server-process'

const START = fileURLToPath(new URL('../../scripts/start.mjs', import.meta.url))
const start = (DUEDAY_DATA: string) => startProcess(START, { env: { DUEDAY_DATA } })

test('the real server keeps a paid bill over a restart', async ({ page, request }, testInfo) => {
  const account = { email: 'owner@example.test', password: 'correct horse battery' }
  let server = await start(testInfo.outputPath('data'))
  try {
    expect(server.url).toContain('//127.0.0.1:')
    const session = await request.post(`${server.url}/auth/signup`, { data: account })
    const headers = { authorization: `Bearer ${(await session.json()).token}` }
    const call = async (method: string, path: string, data?: object) =>
      (await request.fetch(server.url + path, { method, headers, data })).json()
    const rent = { name: 'Rent', amountMinor: 500_000, currency: 'USD', cycle: 'monthly' }
    const { id } = await call('POST', '/expenses', { ...rent, startDate: '2099-01-31' })
    await call('PUT', `/expenses/${id}/payments/2099-01-31`, { state: 'paid' })
    expect(await server.stop()).toBe(0)

    server = await start(testInfo.outputPath('data'))
    const { upcoming } = await call('GET', `/expenses/${id}`)
    expect(upcoming.slice(0, 3)).toEqual(['2099-02-28', '2099-03-31', '2099-04-30'])
    expect((await request.get(`${server.url}/standin/mail`)).status()).toBe(404)
    await page.goto(server.url)
    await expect(page).toHaveURL(/\/app\/sign-/)
  } finally {
    await server.stop()
  }
})
