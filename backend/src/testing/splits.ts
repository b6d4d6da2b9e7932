import { monthlyBill, startServer, type TestServer } from './server'

export const [FEB, MAR] = ['2027-02-01', '2027-03-01']

export const address = (role: string) => `${role}@example.test`

export const equally = (...roles: string[]) => ({
  method: 'equal',
  members: ['owner', ...roles].map((role) => ({ email: address(role) })),
})

export function tokenFor(server: TestServer, role: string): string {
  const texts = server.mailTo(address(role)).map(({ text }) => text)
  return [...texts.join().matchAll(/token=([\w-]+)/g)].at(-1)![1]!
}

/** On 6 January 2027, rent of 90.00 on the 1st, split with two members who have accepted. */
export async function sharedRent(fields = {}, given = {}) {
  const server = await startServer(undefined, given)
  const owner = await server.signUpVerified(address('owner'))
  const first = await server.signUpVerified(address('first'))
  const second = await server.signUpVerified(address('second'))
  const bill = await owner.post(
    '/expenses',
    monthlyBill({ amountMinor: 9000, startDate: FEB, note: 'Door code', ...fields }),
  )
  const { id } = await owner.post('/splits', { expenseId: bill.id, ...equally('first', 'second') })
  const url = `/splits/${id}`
  for (const member of [first, second]) await member.post(`${url}/accept`)

  return {
    server,
    owner,
    first,
    second,
    id,
    url,
    billUrl: `/expenses/${bill.id}`,
    expenseId: bill.id,
    shares: async (date: string) =>
      (await owner.list(`${url}/payments`))
        .filter(({ dueDate }) => dueDate === date)
        .map(({ shareMinor }) => shareMinor),
  }
}

export async function messagesOf(user: { list: (url: string) => Promise<any[]> }) {
  return (await user.list('/notifications')).map(({ message }) => message).reverse()
}

/** A user's splits as a new phone would get them. */
export async function syncedSplits(user: { post: (url: string, body: unknown) => Promise<any> }) {
  const { changes } = await user.post('/sync', { cursor: 0, sentAt: 0, edits: [] })
  return changes.split?.saved ?? []
}
