import { expect, it } from 'vitest'
import { monthlyBill, startServer } from '../../testing/server'

async function withFourAlerts() {
  const server = await startServer()
  const user = await server.signUpVerified()
  await user.post('/expenses', monthlyBill())
  await user.post('/expenses', monthlyBill({ name: 'Phone' }))
  await server.moveClock('2027-02-26T00:00:00Z')
  return { server, user, inbox: await user.list('/notifications') }
}

it('pages newest first, also within a day', async () => {
  const { user, inbox } = await withFourAlerts()
  expect(inbox.map(({ sentAt }) => sentAt.slice(5, 10))).toEqual([
    '02-25',
    '02-25',
    '01-28',
    '01-28',
  ])
  const first = await user.get('/notifications?limit=3')
  const second = await user.get(`/notifications?limit=3&cursor=${first.nextCursor}`)
  expect([...first.items, ...second.items]).toEqual(inbox)
  expect(second.nextCursor).toBeNull()
})

it('is read and marked by its owner alone', async () => {
  const { server, user, inbox } = await withFourAlerts()
  const other = await server.signUpVerified('other@example.test')
  expect(await other.list('/notifications')).toEqual([])
  await other.post('/notifications/read', { ids: [inbox[0].id] })
  await user.post('/notifications/read', { ids: [inbox[1].id] })
  const marks = (await user.list('/notifications')).map(({ read }) => read)
  expect(marks).toEqual([false, true, false, false])
})
