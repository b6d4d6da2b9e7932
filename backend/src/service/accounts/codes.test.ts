import { beforeEach, expect, it } from 'vitest'
import { PASSWORD, startServer } from '../../testing/server'

const email = 'owner@example.test'
let server

beforeEach(async () => {
  server = await startServer('2027-01-06T08:00:00Z')
})

const enter = (code, client = server.anonymous) =>
  client.send('POST', '/auth/code', { email, code })
const logIn = () => server.anonymous.send('POST', '/auth/login', { email, password: PASSWORD })
const otherThan = (code) => (code === '000000' ? '000001' : '000000')

it('answers a request the same whether or not the address has an account', async () => {
  expect(await enter(undefined)).toEqual({ status: 200, body: { mailed: true } })
  await server.signUp()
  expect(await enter(undefined)).toEqual({ status: 200, body: { mailed: true } })
})

it('signs up with a code as it was pasted, then signs in to the same account', async () => {
  const code = await server.requestCode(email)
  const { user } = (await enter(` ${code.slice(0, 3)} ${code.slice(3)} `)).body
  expect(user).toMatchObject({ email, emailVerified: true, hasPassword: false })
  expect((await server.signUpVerified()).id).toBe(user.id)
})

it('works once, even when entered twice at the same moment', async () => {
  const code = await server.requestCode(email)
  const answers = await Promise.all([enter(code), enter(code)])
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 422])
})

it('works for its own address only', async () => {
  expect((await enter(await server.requestCode('other@example.test'))).status).toBe(422)
})

it.each([
  ['08:09:59', 200],
  ['08:10:00', 422],
])('lasts ten minutes: at %s it answers %i', async (time, status) => {
  const code = await server.requestCode(email)
  server.clock.set(Date.parse(`2027-01-06T${time}Z`))
  expect((await enter(code)).status).toBe(status)
})

it.each([
  [4, 200],
  [5, 422],
])('has five tries: after %i wrong ones it answers %i', async (wrong, status) => {
  const code = await server.requestCode(email)
  await Promise.all(Array.from({ length: wrong }, () => enter(otherThan(code))))
  expect((await enter(code)).status).toBe(status)
})

it('revokes the password and sessions of whoever registered an unproven address', async () => {
  const registrant = await server.signUp()
  const { body } = await enter(await server.requestCode(email))
  expect(body).toMatchObject({ passwordRevoked: true, user: { hasPassword: false } })
  expect((await registrant.send('GET', '/me')).status).toBe(401)
  expect((await logIn()).status).toBe(401)
})

it('revokes nothing once the address is verified from its own session', async () => {
  const owner = await server.signUp()
  await enter(await server.requestCode(email), owner)
  await server.signUpVerified()
  expect(await owner.get('/me')).toMatchObject({ emailVerified: true, hasPassword: true })
  expect((await logIn()).status).toBe(200)
})

it('stands in for a forgotten password for an hour', async () => {
  const owner = await server.signUpVerified()
  await owner.put('/me/password', { password: 'soon to be forgotten' })
  await owner.put('/me/password', { password: PASSWORD })
  await server.moveClock('2027-01-06T09:00:00Z')
  expect((await owner.send('PUT', '/me/password', { password: 'too late now' })).status).toBe(422)
  expect((await logIn()).status).toBe(200)
})
