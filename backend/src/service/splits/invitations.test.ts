import { expect, it } from 'vitest'
import {
  address,
  equally,
  FEB,
  MAR,
  messagesOf,
  sharedRent,
  syncedSplits,
  tokenFor,
} from '../../testing/splits'

async function invited(given = {}) {
  const rent = await sharedRent({ amountMinor: 12000 }, given)
  await rent.owner.put(rent.url, equally('first', 'second', 'guest'))
  return { ...rent, token: tokenFor(rent.server, 'guest'), email: address('guest') }
}

it('reaches a verified address with one alert and one mail, however often it is saved', async () => {
  const { server, owner, first, url } = await sharedRent()
  await owner.put(url, equally('first', 'second'))
  expect(await messagesOf(first)).toEqual(['splitInvitation'])
  expect(server.mailTo(first.email).filter(({ subject }) => subject.includes('Rent'))).toHaveLength(
    1,
  )
})

it('shows nothing to someone who only signed up with the address, until they prove it', async () => {
  const { server, url, email } = await invited()
  const guest = await server.signUp(email)
  expect([await guest.list('/splits'), await syncedSplits(guest), await messagesOf(guest)]).toEqual(
    [[], [], []],
  )
  expect((await guest.send('POST', `${url}/accept`)).status).toBe(404)

  await guest.post('/auth/code', { email, code: await server.requestCode(email) })
  expect(await messagesOf(guest)).toEqual(['splitInvitation'])
  expect(await guest.post(`${url}/invitation`)).toMatchObject({
    name: 'Rent',
    shareMinor: 3000,
    people: 4,
  })
})

it('lets any account take the link, once', async () => {
  const { server, first, url, token, email } = await invited()
  const [taker, late] = [
    await server.signUp(address('taker')),
    await server.signUp(address('late')),
  ]
  expect((await first.send('POST', `${url}/accept`, { token })).status).toBe(409)
  expect((await taker.send('POST', `${url}/accept`, { token: 'wrong' })).status).toBe(404)
  const { members } = await taker.post(`${url}/accept`, { token })
  expect(members[3]).toMatchObject({ email, userId: taker.id, inviteState: 'accepted' })
  expect((await late.send('POST', `${url}/accept`, { token })).status).toBe(404)
  expect(await (await server.signUpVerified(email)).list('/splits')).toEqual([])
})

it.each(['decline', 'withdraw'])('gives past shares to the owner on %s', async (action) => {
  const { server, owner, url, token, email, shares } = await invited()
  const guest = await server.signUpVerified(email)
  await server.moveClock('2027-02-10T12:00:00Z')
  await (action === 'decline' ? guest : owner).post(`${url}/${action}`, { email })
  expect([await shares(FEB), await shares(MAR)]).toEqual([
    [6000, 3000, 3000],
    [4000, 4000, 4000],
  ])
  expect(await syncedSplits(guest)).toEqual([])
  expect((await guest.send('POST', `${url}/accept`, { token })).status).toBe(404)
  const listed = (await owner.get(url)).members[3]
  expect(listed?.inviteState).toBe(action === 'decline' ? 'declined' : undefined)
})

it('sends the same link again, but not without end', async () => {
  const { server, owner, url, token, email } = await invited({ rateLimited: true })
  const statuses = []
  for (let n = 0; n < 4; n += 1)
    statuses.push((await owner.send('POST', `${url}/resend`, { email })).status)
  expect(statuses).toEqual([200, 200, 200, 429])
  expect([server.mailTo(email).length, tokenFor(server, 'guest')]).toEqual([4, token])
})
