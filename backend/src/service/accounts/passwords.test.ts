import { beforeEach, expect, it } from 'vitest'
import { PASSWORD, startServer } from '../../testing/server'

let server, owner

beforeEach(async () => {
  server = await startServer()
  owner = await server.signUp()
})

const logIn = (password, email = owner.email) =>
  server.anonymous.send('POST', '/auth/login', { email, password })

it('matches an address whatever its case and spaces', async () => {
  const email = ' Owner@Example.TEST '
  expect((await logIn(PASSWORD, email)).body.user.id).toBe(owner.id)
  const again = await server.anonymous.send('POST', '/auth/signup', { email, password: PASSWORD })
  expect(again).toMatchObject({ status: 409, body: { code: 'email_taken' } })
})

it('refuses a wrong password and an unknown address alike', async () => {
  const wrong = await logIn('not the password')
  expect(wrong.status).toBe(401)
  expect(await logIn(PASSWORD, 'nobody@example.test')).toEqual(wrong)
})

it('stores only hashes of the password and the token', async () => {
  const { db } = server.context
  const [user] = await db.selectFrom('users').selectAll().execute()
  const sessions = await db.selectFrom('sessions').selectAll().execute()
  expect(user.passwordHash).toMatch(/^\$argon2id\$/)
  expect(sessions).toHaveLength(1)
  expect(JSON.stringify(sessions)).not.toContain(owner.token)
})

it('changes a password given the current one, and ends the other sessions', async () => {
  const otherPhone = server.client((await logIn(PASSWORD)).body.token)
  const password = 'crème brûlée'
  for (const currentPassword of [undefined, 'not the password']) {
    expect((await owner.send('PUT', '/me/password', { password, currentPassword })).status).toBe(
      422,
    )
  }
  await owner.put('/me/password', { password, currentPassword: PASSWORD })
  expect((await otherPhone.send('GET', '/me')).status).toBe(401)
  expect((await owner.send('GET', '/me')).status).toBe(200)
  expect((await logIn(PASSWORD)).status).toBe(401)
  expect((await logIn(password.normalize('NFD'))).status).toBe(200)
})
