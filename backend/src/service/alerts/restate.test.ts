import { randomUUID } from 'node:crypto'
import { expect, it } from 'vitest'
import { sharedRent } from '../../testing/splits'

const sharesToldTo = async (user) =>
  (await user.list('/notifications'))
    .filter(({ type }) => type === 'share_changed')
    .map(({ params }) => params.shareMinor)

it('keeps the day’s one alert at the latest share, and mails only the first', async () => {
  const { server, owner, first, billUrl } = await sharedRent()
  const mailed = server.mailTo(first.email).length
  for (const amountMinor of [12_000, 15_000, 12_000]) {
    await owner.patch(billUrl, { amountMinor })
    expect(await sharesToldTo(first)).toEqual([amountMinor / 3])
  }
  expect(server.mailTo(first.email)).toHaveLength(mailed + 1)

  await server.moveClock('2027-01-07T12:00:00Z')
  await owner.patch(billUrl, { amountMinor: 18_000 })
  expect(await sharesToldTo(first)).toEqual([6000, 4000])
})

it('tells of the last share when one sync changes it twice', async () => {
  const { server, owner, first, expenseId } = await sharedRent()
  const at = server.clock.now()
  const edits = [12_000, 15_000].map((amountMinor) => ({
    id: randomUUID(),
    at,
    kind: 'change',
    expenseId,
    fields: { amountMinor },
  }))
  await owner.post('/sync', { cursor: 0, sentAt: at, edits })
  expect(await sharesToldTo(first)).toEqual([5000])
})
