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

it('takes a member who deletes their data out of the split and of the owner’s inbox', async () => {
  const { server, owner, second, url, shares } = await sharedRent()
  await server.moveClock('2027-02-10T12:00:00Z')
  await second.post('/account/delete')
  expect([await shares(FEB), await shares(MAR)]).toEqual([
    [6000, 3000],
    [4500, 4500],
  ])
  const seen = [await owner.get(url), await syncedSplits(owner), await owner.list('/notifications')]
  expect(JSON.stringify(seen)).not.toMatch(new RegExp(`second|${second.id}`))
  expect(await messagesOf(owner)).toContain('splitMemberGone')
})

it('deletes the splits of an owner who deletes their data', async () => {
  const { owner, first, url } = await sharedRent()
  await first.put(`${url}/payments/${FEB}`, { paid: true })
  await owner.post('/account/delete')
  expect([await first.list('/splits'), await syncedSplits(first)]).toEqual([[], []])
  expect(await messagesOf(first)).toEqual(['splitDeleted'])
})

it('leaves an invitation alone when someone who only claimed its address deletes their data', async () => {
  const { server, owner, url } = await sharedRent()
  const invited = await owner.put(url, equally('first', 'third'))
  await (await server.signUp(address('third'))).post('/account/delete')
  expect(await owner.get(url)).toEqual(invited)
})

it('erases the address of someone unverified who declined through the link', async () => {
  const { server, owner, url } = await sharedRent()
  await owner.put(url, equally('first', 'third'))
  const third = await server.signUp(address('third'))
  await third.post(`${url}/decline`, { token: tokenFor(server, 'third') })
  await third.post('/account/delete')
  const seen = [await syncedSplits(owner), await owner.list('/notifications')]
  expect(JSON.stringify(seen)).not.toContain('third')
})
