import { expect, it } from 'vitest'
import { monthlyBill, PASSWORD, startServer } from '../../testing/server'
import { CARDS, day, openStudio } from '../../testing/studio'

async function deletedAccount() {
  const server = await startServer('2027-01-06T08:00:00Z')
  const owner = await server.signUp()
  const logIn = () =>
    server.anonymous.send('POST', '/auth/login', { email: owner.email, password: PASSWORD })
  const otherPhone = server.client((await logIn()).body.token)
  await owner.post('/expenses', monthlyBill({ startDate: '2027-01-08' }))
  await server.moveClock('2027-01-09T08:00:00Z')
  expect(await owner.list('/notifications')).not.toEqual([])
  await owner.post('/account/delete')
  return { server, owner, otherPhone, logIn }
}

const DELETED = { status: 401, body: { code: 'account_deleted' } }
const DUE = '2027-02-05'

it('tells every phone that the account is deleted, after the purge too', async () => {
  const { server, owner, otherPhone } = await deletedAccount()
  expect(await owner.send('GET', '/me')).toMatchObject(DELETED)
  await server.moveClock('2027-06-01T08:00:00Z')
  expect(await otherPhone.send('GET', '/me')).toMatchObject(DELETED)
})

it('lets the user sign in to an empty account that takes no writes', async () => {
  const { server, logIn } = await deletedAccount()
  const again = server.client((await logIn()).body.token)
  expect(await again.get('/me')).toMatchObject({ deletionRequestedAt: '2027-01-09T08:00:00.000Z' })
  expect([await again.list('/expenses'), await again.list('/notifications')]).toEqual([[], []])
  const { changes } = await again.post('/sync', { cursor: 0, sentAt: 0, edits: [] })
  expect(Object.keys(changes)).toEqual(['user'])
  expect(await again.send('POST', '/expenses', monthlyBill())).toMatchObject({
    status: 409,
    body: { code: 'deletion_pending' },
  })
})

it('purges that account alone within 30 days, which frees its address', async () => {
  const { server, owner, logIn } = await deletedAccount()
  const bystander = await server.signUp('bystander@example.test')
  const pending = server.client((await logIn()).body.token)
  await server.moveClock('2027-02-08T08:00:00Z')
  expect(await pending.send('GET', '/me')).toMatchObject(DELETED)
  expect((await logIn()).status).toBe(401)
  expect((await bystander.send('GET', '/me')).status).toBe(200)
  expect((await server.signUp(owner.email)).id).not.toBe(owner.id)
})

const shareBill = async (owner, ...members) => {
  const bill = await owner.post('/expenses', monthlyBill({ amountMinor: 9000, startDate: DUE }))
  const { id } = await owner.post('/splits', {
    expenseId: bill.id,
    method: 'equal',
    members: [owner, ...members].map(({ email }) => ({ email })),
  })
  return { billUrl: `/expenses/${bill.id}`, url: `/splits/${id}` }
}

it('leaves no trace of an owner, member, payer and provider but the settlements', async () => {
  const studio = await openStudio()
  const { server } = studio
  const friend = await studio.newPayer()
  const flatmate = await studio.newPayer()

  // Everything that is the leaver's own holds the word "leaver".
  const email = 'leaver@standin.test'
  const withdrawn = await shareBill(friend, flatmate, { email })
  await friend.post(`${withdrawn.url}/withdraw`, { email })
  const leaver = await server.signUpVerified(email, { displayName: 'Leaver Before' })
  const bill = await leaver.post(
    '/expenses',
    monthlyBill({ name: 'Leaver bill', note: 'Leaver note' }),
  )
  await leaver.put('/budgets/2027-01', { totalLimitMinor: 1000 })
  const receipt = new FormData()
  receipt.set('file', new Blob(['%PDF-1.4 Leaver receipt']), 'leaver.pdf')
  await leaver.post(`/attachments?expenseId=${bill.id}`, receipt)

  const [own, joined] = [await shareBill(leaver, friend), await shareBill(friend, leaver, flatmate)]
  await friend.post(`${own.url}/accept`)
  for (const member of [leaver, flatmate]) await member.post(`${joined.url}/accept`)
  await friend.put(`${own.url}/payments/${DUE}`, { paid: true })
  await leaver.put(`${joined.url}/payments/${DUE}`, { paid: true })
  await leaver.delete((await shareBill(leaver, flatmate)).billUrl)
  const gone = await shareBill(flatmate, leaver)
  await leaver.post(`${gone.url}/accept`)
  await flatmate.delete(gone.billUrl)
  await leaver.patch('/me', { displayName: 'Leaver After', pushToken: 'leaver-token' })
  await leaver.post(`${(await shareBill(flatmate, leaver)).url}/decline`)

  const checkout = await leaver.post('/checkouts', { planId: studio.plan.id })
  await studio.postCard(checkout.url, CARDS.approving)
  await leaver.put('/provider', { businessName: 'Leaver Lessons', payoutCurrency: 'USD' })
  const lessons = { name: 'Piano', description: 'Leaver note', interval: 'monthly' }
  const { id: planId } = await leaver.post('/plans', { ...lessons, amountMinor: 2500 })
  await friend.subscribe({ planId })
  await flatmate.subscribe({ planId, card: CARDS.declining })
  await studio.moveTo(day(10))

  const settlements = () => server.context.db.selectFrom('settlements').selectAll().execute()
  const settled = await settlements()
  expect(settled).toHaveLength(2)
  const traces = async () =>
    (await studio.everythingKept()).match(new RegExp(`.{0,60}(leaver|${leaver.id}).{0,20}`, 'gi'))
  expect(await traces()).not.toBeNull()

  await leaver.post('/account/delete')
  expect(await server.context.db.selectFrom('storedFiles').select('key').execute()).toEqual([])
  await studio.moveTo(day(40))

  expect(await traces()).toBeNull()
  expect(await settlements()).toEqual(settled)
  const shares = await friend.list(`${joined.url}/payments`)
  const total = (date: string) =>
    shares.reduce((sum, share) => sum + (share.dueDate === date ? share.shareMinor : 0), 0)
  expect([total(DUE), total('2027-03-05')]).toEqual([9000, 9000])
})
