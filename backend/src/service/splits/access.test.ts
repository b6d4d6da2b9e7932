import { expect, it } from 'vitest'
import { address, equally, FEB, sharedRent, syncedSplits } from '../../testing/splits'

const ROLES = ['owner', 'member', 'invitee', 'former', 'stranger'] as const

/** By 10 February the member, the invitee and the former member each owe for the 1st. */
async function everyRole() {
  const { server, owner, first, second, url, expenseId } = await sharedRent({ amountMinor: 12000 })
  const invitee = await server.signUpVerified(address('invitee'))
  const stranger = await server.signUpVerified(address('stranger'))
  await owner.put(url, equally('first', 'second', 'invitee'))
  await server.moveClock('2027-02-10T12:00:00Z')
  await second.post(`${url}/leave`)
  return { url, expenseId, users: { owner, member: first, invitee, former: second, stranger } }
}

const [member, invitee] = [{ email: address('first') }, { email: address('invitee') }]
const debt = { currency: 'USD', amountMinor: 3000 }
const OWNER_ONLY = [200, 403, 403, 403, 404]

it.each<[string, string, object | undefined, number[]]>([
  ['GET', '', undefined, [200, 200, 200, 200, 404]],
  ['GET', '/payments', undefined, [200, 200, 200, 200, 404]],
  ['PUT', '', equally('first'), OWNER_ONLY],
  ['DELETE', '', undefined, [204, 403, 403, 403, 404]],
  ['POST', '/invitation', undefined, [409, 404, 200, 404, 404]],
  ['POST', '/accept', undefined, [409, 200, 200, 404, 404]],
  ['POST', '/decline', undefined, [409, 409, 204, 404, 404]],
  ['POST', '/leave', undefined, [409, 204, 204, 204, 404]],
  ['POST', '/resend', invitee, OWNER_ONLY],
  ['POST', '/withdraw', invitee, OWNER_ONLY],
  ['POST', '/remove', member, OWNER_ONLY],
  ['POST', '/nudge', member, OWNER_ONLY],
  ['PUT', `/payments/${FEB}`, { paid: true }, [200, 200, 409, 200, 404]],
  ['PUT', `/payments/${FEB}`, { paid: true, ...member }, [200, 200, 403, 403, 404]],
  ['PUT', `/payments/${FEB}`, { paid: true, waived: true, ...member }, OWNER_ONLY],
  ['POST', '/settle', debt, [200, 200, 409, 200, 404]],
  ['POST', '/settle', { ...debt, waived: true, ...member }, OWNER_ONLY],
])('%s /splits/:id%s with %j answers each role', async (method, path, body, statuses) => {
  const { url, users } = await everyRole()
  // From the least rights to the most, so that no call changes what a later one meets.
  for (const [index, role] of [...ROLES.entries()].reverse()) {
    const { status } = await users[role].send(method, url + path, body)
    expect([role, status]).toEqual([role, statuses[index]])
  }
})

it('lists a split for those in it, and lets only the bill’s owner make one', async () => {
  const { users, expenseId } = await everyRole()
  for (const role of ROLES) {
    expect(await users[role].list('/splits')).toHaveLength(role === 'stranger' ? 0 : 1)
    const { status } = await users[role].send('POST', '/splits', { expenseId, ...equally('first') })
    expect(status).toBe(role === 'owner' ? 409 : 404)
  }
})

it('gives the note to nobody and the link to the owner alone, by REST or by sync', async () => {
  const { url, users } = await everyRole()
  for (const role of ROLES) {
    const seen = JSON.stringify([
      (await users[role].send('GET', url)).body,
      await syncedSplits(users[role]),
    ])
    expect(seen).not.toMatch(/Door code|"token"/)
    expect([role, seen.includes('token=')]).toEqual([role, role === 'owner'])
  }
})
