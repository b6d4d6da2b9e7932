import { DAY_MS } from '@dueday/dates'
import { expect, it } from 'vitest'
import { startServer } from '../../testing/server'

it('lasts 90 days from its last use', async () => {
  const { clock, context, signUpVerified } = await startServer()
  const owner = await signUpVerified()
  const statuses = []
  for (const idleMs of [90 * DAY_MS - 1, 90 * DAY_MS - 1, 90 * DAY_MS]) {
    clock.set(clock.now() + idleMs)
    statuses.push((await owner.send('GET', '/me')).status)
    // The use is noted after the answer.
    const noted = () => context.db.selectFrom('sessions').select('lastUsedAt').execute()
    if (statuses.at(-1) === 200) {
      await expect.poll(noted, { timeout: 60_000 }).toContainEqual({ lastUsedAt: clock.now() })
    }
  }
  expect(statuses).toEqual([200, 200, 401])
})

it('signs out one phone and leaves the other', async () => {
  const server = await startServer()
  const [phone, tablet] = [await server.signUpVerified(), await server.signUpVerified()]
  await phone.post('/auth/logout')
  expect((await phone.send('GET', '/me')).status).toBe(401)
  expect((await tablet.send('GET', '/me')).status).toBe(200)
})

it('refuses a missing or unknown token', async () => {
  const { client } = await startServer()
  expect((await client().send('GET', '/expenses')).status).toBe(401)
  expect((await client('unknown').send('GET', '/expenses')).status).toBe(401)
})
