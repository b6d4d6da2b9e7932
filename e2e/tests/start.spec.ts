import { spawn, spawnSync } from 'node:child_process'
import { once } from 'node:events'
import { createInterface } from 'node:readline'
import { fileURLToPath } from 'node:url'
import { expect, test } from '@playwright/test'

const START = [fileURLToPath(new URL('../../scripts/start.mjs', import.meta.url))]

async function start(DUEDAY_DATA: string) {
  const env = { ...process.env, DUEDAY_DATA, PORT: '0', HOST: '', DATABASE_URL: '', SMTP_URL: '' }
  const server = spawn(process.execPath, START, { env, stdio: ['ignore', 'pipe', 'inherit'] })
  const exited = once(server, 'exit')
  const stop = () => (server.kill(), exited)
  for await (const line of createInterface(server.stdout)) {
    const [, address] = line.match(/running at (\S+)/) ?? []
    if (address) return { address, stop }
  }
  throw new Error('The server ended before it listened')
}

test('the real server keeps a paid bill over a restart', async ({ page, request }, testInfo) => {
  const account = { email: 'owner@example.test', password: 'correct horse battery' }
  let server = await start(testInfo.outputPath('data'))
  try {
    expect(server.address).toContain('//127.0.0.1:')
    const session = await request.post(`${server.address}/auth/signup`, { data: account })
    const headers = { authorization: `Bearer ${(await session.json()).token}` }
    const call = async (method: string, path: string, data?: object) =>
      (await request.fetch(server.address + path, { method, headers, data })).json()
    const rent = { name: 'Rent', amountMinor: 500_000, currency: 'USD', cycle: 'monthly' }
    const { id } = await call('POST', '/expenses', { ...rent, startDate: '2099-01-31' })
    await call('PUT', `/expenses/${id}/payments/2099-01-31`, { state: 'paid' })
    expect(await server.stop()).toEqual([0, null])

    server = await start(testInfo.outputPath('data'))
    const { upcoming } = await call('GET', `/expenses/${id}`)
    expect(upcoming.slice(0, 3)).toEqual(['2099-02-28', '2099-03-31', '2099-04-30'])
    expect((await request.get(`${server.address}/standin/mail`)).status()).toBe(404)
    await page.goto(server.address)
    await expect(page).toHaveURL(/\/app\/sign-/)
  } finally {
    await server.stop()
  }
})

test('a bad setting gets one line that names it', () => {
  const env = { ...process.env, PORT: 'eighty' }
  const { status, stderr } = spawnSync(process.execPath, START, { env, encoding: 'utf8' })
  expect([status, stderr]).toEqual([1, 'PORT must be a number from 0 to 65535\n'])
})
