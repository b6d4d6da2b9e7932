import { randomUUID } from 'node:crypto'
import { beforeEach, expect, it } from 'vitest'
import { monthlyBill, startServer } from '../../testing/server'

let server, user

beforeEach(async () => {
  server = await startServer()
  user = await server.signUpVerified()
})

it('saves a bill with its defaults and its coming dates', async () => {
  const bill = await user.post('/expenses', monthlyBill({ name: ' Rent ', currency: 'usd' }))
  expect(bill).toMatchObject({
    ...monthlyBill(),
    status: 'active',
    reminderLeadDays: 3,
    autoPay: false,
    nextDueDate: '2027-01-31',
  })
  expect(bill.upcoming.slice(1, 4)).toEqual(['2027-02-28', '2027-03-31', '2027-04-30'])
  expect(await user.list('/expenses')).toEqual([{ ...bill, upcoming: undefined }])
})

it('lists each bill as it shows it, whatever its text and however large its amount', async () => {
  const bills = []
  for (const fields of [
    { name: '["a\\b"] 家賃 🏠', note: '{"x": 1}\n\t</script>', autoPay: true },
    { name: '42', note: 'null', amountMinor: 999_999_999_999, trialEndDate: '2027-02-10' },
    { cycle: 'custom', customDays: 3660, status: 'paused' },
  ]) {
    bills.push({ ...(await user.post('/expenses', monthlyBill(fields))), upcoming: undefined })
  }
  expect(await user.get('/expenses?limit=3')).toEqual({ items: bills, nextCursor: null })
})

it('takes today from the user’s zone', async () => {
  const fields = monthlyBill({ startDate: '2027-01-05' })
  expect((await user.post('/expenses', fields)).nextDueDate).toBe('2027-02-05')
  await user.patch('/me', { timeZone: 'Pacific/Honolulu' })
  expect((await user.post('/expenses', fields)).nextDueDate).toBe('2027-01-05')
})

it('makes one bill of a request sent twice, and does not bring a deleted one back', async () => {
  const fields = monthlyBill({ id: randomUUID() })
  await user.post('/expenses', fields)
  await user.post('/expenses', fields)
  expect(await user.list('/expenses')).toHaveLength(1)
  await user.delete(`/expenses/${fields.id}`)
  expect((await user.send('POST', '/expenses', fields)).status).toBe(404)
  expect(await user.list('/expenses')).toEqual([])
})

it('answers 404 to everyone but the owner', async () => {
  const bill = await user.post('/expenses', monthlyBill())
  const other = await server.signUpVerified('other@example.test')
  const path = `/expenses/${bill.id}`
  for (const [method, url, body] of [
    ['GET', path],
    ['PATCH', path, { name: 'Mine' }],
    ['DELETE', path],
    ['GET', `${path}/payments`],
    ['PUT', `${path}/payments/2027-01-31`, { state: 'paid' }],
    ['POST', '/expenses', monthlyBill({ id: bill.id })],
  ]) {
    expect((await other.send(method, url, body)).status, `${method} ${url}`).toBe(404)
  }
  expect(await other.list('/expenses')).toEqual([])
  expect(await user.get(path)).toEqual(bill)
})

it('refuses bad fields by name, on adding and on editing, and changes nothing', async () => {
  const bill = await user.post('/expenses', monthlyBill())
  for (const [fields, atFault = Object.keys(fields)[0]] of [
    [{ name: '  ' }],
    [{ amountMinor: 0 }],
    [{ amountMinor: 9.99 }],
    [{ amountMinor: 1_000_000_000_000 }],
    [{ currency: 'ABC' }],
    [{ startDate: '2027-02-29' }],
    [{ startDate: '2101-01-01' }],
    [{ customDays: 3661, cycle: 'custom' }],
    [{ note: 'x'.repeat(2001) }],
    [{ cycle: 'custom' }, 'customDays'],
    [{ status: 'trial' }, 'trialEndDate'],
  ]) {
    const refusal = { status: 422, body: { fields: { [atFault]: expect.any(String) } } }
    expect(await user.send('POST', '/expenses', monthlyBill(fields))).toMatchObject(refusal)
    expect(await user.send('PATCH', `/expenses/${bill.id}`, fields)).toMatchObject(refusal)
  }
  expect(await user.list('/expenses')).toEqual([{ ...bill, upcoming: undefined }])
})

it('pages without a gap when a bill is deleted in between', async () => {
  for (const name of 'ABCD') await user.post('/expenses', monthlyBill({ name }))
  const all = await user.list('/expenses')
  const first = await user.get('/expenses?limit=2')
  await user.delete(`/expenses/${first.items[1].id}`)
  const second = await user.get(`/expenses?limit=2&cursor=${first.nextCursor}`)
  expect([...first.items, ...second.items]).toEqual(all)
  expect(second.nextCursor).toBeNull()
})
