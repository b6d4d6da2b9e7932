import { once } from 'node:events'
import { statSync } from 'node:fs'
import { request } from 'node:http'
import { connect } from 'node:net'
import { expect, test } from 'vitest'
import { onPostgres } from './testing/database'
import { address, PASSWORD } from './testing/fixture/stage'
import { FIXTURES } from './testing/fixture/stored'
import { buildProgram, install, send } from './testing/installation'

const program = await buildProgram()
const heldChargeProgram = await buildProgram('src/testing/held-charge-worker.ts')
const OWNER = { email: address('owner'), password: PASSWORD }
const PATIENT = { timeout: 60_000 }

const linesWith = (text: string, ...processes: { lines: string[] }[]) =>
  processes.flatMap(({ lines }) => lines).filter((line) => line.includes(text))

test('APIs and workers that start together on an empty database share limits and work', async () => {
  const { start } = await install(program)
  const links = { PUBLIC_URL: 'https://dueday.example/' }
  const all = await Promise.all(
    ['api', 'api', 'worker', 'worker'].map((role) => start([role], links)),
  )
  const [apis, workers] = [all.slice(0, 2), all.slice(2)]
  const either = (turn: number) => apis[turn % 2]!.url

  const { token } = (await send(`${either(0)}/auth/signup`, OWNER)).body
  expect((await send(`${either(1)}/me`, undefined, token)).body.email).toBe(OWNER.email)

  const guess = { ...OWNER, password: 'not the password' }
  const guesses = await Promise.all(
    Array.from({ length: 14 }, (_, turn) => send(`${either(turn)}/auth/login`, guess)),
  )
  expect(guesses.map(({ status }) => status).sort()).toEqual([
    ...Array(10).fill(401),
    ...Array(4).fill(429),
  ])

  const emails = Array.from({ length: 40 }, (_, turn) => address(`member-${turn}`))
  await Promise.all(emails.map((email, turn) => send(`${either(turn)}/auth/code`, { email })))
  const mailed = () => linesWith('Mail to', ...workers).map((line) => /\S+@[\w.]+/.exec(line)![0])
  await expect.poll(() => new Set(mailed()).size, PATIENT).toBe(emails.length)

  expect(await Promise.all(all.map(({ stop }) => stop()))).toEqual([0, 0, 0, 0])
  expect(mailed().sort()).toEqual(emails.sort())
  expect(linesWith('Mail to', ...apis)).toEqual([])
})

test('a charge in hand is finished at a stop, and a worker’s receipt links to PUBLIC_URL', async () => {
  const installation = await install(program)
  await installation.run(['restore', FIXTURES[0].file])
  const settings = { NOW: '2027-03-04T10:00:00Z', PUBLIC_URL: 'https://dueday.example/' }
  const worker = await installation.start([], settings, heldChargeProgram)
  await expect.poll(() => linesWith('Charging', worker), PATIENT).toHaveLength(1)

  expect(await worker.stop()).toBe(0)
  const key = linesWith('Charging', worker)[0]!.split(' ')[1]!
  const attempt = installation.connect().db.selectFrom('chargeAttempts').where('id', '=', key)
  expect(await attempt.select('result').execute()).toEqual([{ result: 'success' }])

  const next = await installation.start([], settings, heldChargeProgram)
  const links = () => linesWith('https://dueday.example/app/', worker, next)
  await expect.poll(links, PATIENT).not.toEqual([])
})

test('a request in hand is answered at a stop, which waits for no unused connection', async () => {
  const { start } = await install(program)
  const server = await start()
  const unused = connect(Number(new URL(server.url).port), '127.0.0.1').resume()
  const unusedClosed = once(unused, 'close')
  await once(unused, 'connect')
  const headers = { 'content-type': 'application/json', expect: '100-continue' }
  const signUp = request(`${server.url}/auth/signup`, { method: 'POST', headers })
  await once(signUp, 'continue')

  const stopped = server.stop()
  await unusedClosed
  const [response] = await once(signUp.end(JSON.stringify(OWNER)), 'response')
  expect(response.resume().statusCode).toBeLessThan(300)
  expect(await stopped).toBe(0)
  expect((await send(`${(await start()).url}/auth/login`, OWNER)).status).toBe(200)
})

test.skipIf(onPostgres)('the database’s files are private', async () => {
  const { start, file } = await install(program)
  await start()
  expect([file, `${file}-wal`].map((path) => statSync(path).mode & 0o777)).toEqual([0o600, 0o600])
})
