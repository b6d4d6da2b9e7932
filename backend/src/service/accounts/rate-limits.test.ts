import { beforeEach, expect, it } from 'vitest'
import { PASSWORD, startServer } from '../../testing/server'

const email = 'owner@example.test'
const right = { email, password: PASSWORD }
const wrong = { email, password: 'not the password' }
let server, stranger

beforeEach(async () => {
  server = await startServer('2027-01-06T08:00:00Z', { rateLimited: true })
  stranger = server.client(undefined, '203.0.113.7')
  await server.signUp()
})

async function statusesOf(times, client, url, body) {
  const statuses = []
  while (statuses.length < times) statuses.push((await client.send('POST', url, body)).status)
  return statuses
}

const stoppedAfter = (times, status) => [...Array(times).fill(status), 429]

it('stops a password guesser for 15 minutes, and leaves codes alone', async () => {
  expect(await statusesOf(11, stranger, '/auth/login', wrong)).toEqual(stoppedAfter(10, 401))
  expect((await stranger.send('POST', '/auth/login', right)).status).toBe(429)
  expect((await stranger.send('POST', '/auth/code', { email })).status).toBe(200)
  await server.moveClock('2027-01-06T08:15:00Z')
  expect((await stranger.send('POST', '/auth/login', right)).status).toBe(200)
})

it('lets the owner in however long a stranger goes on', async () => {
  await statusesOf(110, stranger, '/auth/login', wrong)
  expect((await server.anonymous.send('POST', '/auth/login', right)).status).toBe(200)
})

it('does not count right passwords', async () => {
  expect(await statusesOf(11, server.anonymous, '/auth/login', right)).toEqual(Array(11).fill(200))
})

it('limits the codes that one client has mailed', async () => {
  expect(await statusesOf(7, stranger, '/auth/code', { email })).toEqual(stoppedAfter(6, 200))
  expect(server.mailTo(email)).toHaveLength(6)
  expect((await server.signUpVerified()).email).toBe(email)
})

it('stops a code guesser, and leaves the owner both ways in', async () => {
  const guess = { email, code: '000000' }
  expect(await statusesOf(16, stranger, '/auth/code', guess)).toEqual(stoppedAfter(15, 422))
  expect((await server.anonymous.send('POST', '/auth/login', right)).status).toBe(200)
  expect((await server.signUpVerified()).email).toBe(email)
})

it('counts an IPv6 network as one client, and IPv4 addresses apart in either form', async () => {
  const askFrom = async (address) =>
    (await server.client(undefined, address).send('POST', '/auth/code', { email })).status
  for (let host = 1; host <= 6; host += 1) {
    await askFrom(`2001:db8::${host}`)
    await askFrom('::ffff:203.0.113.7')
  }
  const next = ['2001:db8::7', '203.0.113.7', '2001:db8:0:1::7', '::ffff:203.0.113.8']
  expect(await Promise.all(next.map(askFrom))).toEqual([429, 429, 200, 200])
})
