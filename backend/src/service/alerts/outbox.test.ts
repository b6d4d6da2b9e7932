import { expect, it, vi } from 'vitest'
import { monthlyBill, startServer } from '../../testing/server'

const outbox = ({ context }) => context.db.selectFrom('outbox').selectAll().execute()

it('fills the inbox when push fails, and pushes once it is back', async () => {
  const server = await startServer()
  const user = await server.signUpVerified()
  await user.post('/expenses', monthlyBill())
  const send = vi.spyOn(server.push, 'send').mockRejectedValue(new Error('Push is down'))
  await server.moveClock('2027-01-28T09:02:00Z')
  const inbox = await user.list('/notifications')
  expect(inbox).toHaveLength(1)
  expect(send).toHaveBeenCalledTimes(2)

  send.mockRestore()
  await server.moveClock('2027-01-29T00:00:00Z')
  expect(server.push.sent.map(({ notification }) => notification)).toEqual(inbox)
})

it('erases a mail once it is sent', async () => {
  const server = await startServer()
  await server.requestCode('owner@example.test')
  expect(await outbox(server)).toEqual([])
})

it('erases a code that could not be mailed in its lifetime', async () => {
  const send = vi.fn().mockRejectedValue(new Error('Mail is down'))
  const server = await startServer('2027-01-06T08:00:00Z', {
    mailer: { reachesPeople: true, send },
  })
  await server.anonymous.post('/auth/code', { email: 'owner@example.test' })
  await server.moveClock('2027-01-06T08:09:00Z')
  expect(await outbox(server)).toHaveLength(1)
  send.mockClear()
  await server.moveClock('2027-01-06T08:10:00Z')
  expect(await outbox(server)).toEqual([])
  expect(send).not.toHaveBeenCalled()
})
