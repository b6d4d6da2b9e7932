import { sql } from 'kysely'
import { pino } from 'pino'
import { expect, test } from 'vitest'
import { outageBehind } from '../repository/database/failures'
import { onPostgres } from '../testing/database'
import { monthlyBill, startServer } from '../testing/server'
import { noteOutage, noteWorking } from './outages'

async function startLogged() {
  const lines = []
  const log = pino({ level: 'warn' }, { write: (line) => lines.push(JSON.parse(line)) })
  const server = await startServer('2027-01-06T08:00:00Z', { log })
  return { ...server, lines, health: () => server.anonymous.send('GET', '/health') }
}

test.skipIf(onPostgres)('a full database refuses writes, serves reads and recovers', async () => {
  const { api, context, signUp, lines, health } = await startLogged()
  const owner = await signUp()
  const save = () =>
    api.inject({
      method: 'POST',
      url: '/expenses',
      headers: { authorization: `Bearer ${owner.token}` },
      payload: monthlyBill({ note: '家'.repeat(2000) }),
    })

  await sql`pragma max_page_count = 1`.execute(context.db)
  const answers = []
  for (let count = 0; count < 20; count += 1) answers.push(await save())
  expect(answers.at(-1).json().code).toBe('storage_unavailable')
  expect(answers.at(-1)).toMatchObject({ statusCode: 503, headers: { 'retry-after': '5' } })
  const saved = answers.filter(({ statusCode }) => statusCode === 201)
  expect(await owner.list('/expenses')).toHaveLength(saved.length)
  expect(await health()).toMatchObject({ status: 503, body: { code: 'storage_unavailable' } })

  await sql`pragma max_page_count = 100000`.execute(context.db)
  expect(await health()).toEqual({ status: 200, body: { ok: true, failing: [] } })
  expect((await save()).statusCode).toBe(201)
  expect(lines).toMatchObject([{ failing: 'storage' }, { recovered: 'storage' }])
})

test('failing mail is named, and leaves the server healthy', async () => {
  const { context, health } = await startLogged()
  noteOutage(context, 'mail', new Error('Timed out'))
  expect(await health()).toEqual({ status: 200, body: { ok: true, failing: ['mail'] } })
})

test('what fails on and off is logged once in ten seconds', async () => {
  const { context, lines, moveClock } = await startLogged()
  for (let call = 0; call < 100; call += 1) {
    noteWorking(context, 'gateway')
    noteOutage(context, 'gateway', new Error('Refused', { cause: new Error('Timed out') }))
  }
  expect(lines).toMatchObject([
    { failing: 'gateway', cause: 'Timed out' },
    { recovered: 'gateway' },
  ])
  await moveClock('2027-01-06T08:00:10Z')
  noteOutage(context, 'gateway', new Error('Timed out'))
  expect(lines).toHaveLength(3)
})

test('a faulty query is no outage', async () => {
  const { context } = await startLogged()
  const error = await sql`select nothing from nowhere`.execute(context.db).catch((cause) => cause)
  expect(error).toBeInstanceOf(Error)
  expect(outageBehind(error)).toBeUndefined()
})
