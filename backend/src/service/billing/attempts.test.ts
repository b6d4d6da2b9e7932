import { describe, expect, it, vi } from 'vitest'
import { CARDS, day, openStudio } from '../../testing/studio'
import { attemptId } from './attempts'

const BOOKS = [
  'subscriptions',
  'chargeAttempts',
  'settlements',
  'providerTotals',
  'notifications',
  'alertedOccasions',
]

/** Returns the function that restores it. The gateway's own tables stay, as a remote one's would. */
async function backUp({ server }) {
  const { db } = server.context
  const kept = await Promise.all(BOOKS.map((table) => db.selectFrom(table).selectAll().execute()))
  return async () => {
    for (const [index, table] of BOOKS.entries()) {
      await db.deleteFrom(table).execute()
      await db.insertInto(table).values(kept[index]).execute()
    }
  }
}

async function backedUpPayer() {
  const studio = await openStudio({ interval: 'weekly' })
  const payer = await studio.subscribe()
  return { studio, payer, restore: await backUp(studio) }
}

it('keeps its ids from one release to the next', () => {
  const id = '0194bc5a-0000-7000-8000-000000000001'
  const subscription = { id, paidPeriods: 2, periodAttempts: 1, paidUntil: Date.parse(day(14)) }
  expect(attemptId(subscription)).toMatchInlineSnapshot(`"01a3b3b6-d200-771a-8f4a-66cbb38d72c6"`)
})

describe('after a restore', () => {
  it('no period is charged again, whichever try and card had paid it', async () => {
    const { studio, payer, restore } = await backedUpPayer()
    await payer.script('decline')
    await studio.moveTo(day(7))
    await payer.replaceCard(CARDS.approving)
    await studio.moveTo(day(15))
    const ledger = await payer.ledger()
    expect(ledger).toEqual(['success', 'failed', 'success', 'success'])

    await restore()
    await studio.moveTo(day(20))
    expect(await payer.ledger()).toEqual(ledger)
    expect(await payer.subscription()).toMatchObject({ state: 'active', paidPeriods: 3 })
    expect((await studio.dashboard()).settlements).toHaveLength(3)
  })

  it('a later period is safe even if an earlier one takes fewer tries than before', async () => {
    const { studio, payer, restore } = await backedUpPayer()
    await payer.script('decline', 'decline')
    await studio.moveTo(day(15))
    const ledger = await payer.ledger()

    await restore()
    await studio.moveTo(day(15))
    await studio.provider.post(`/subscriptions/${payer.subscriptionId}/paid-elsewhere`)
    await studio.moveTo(day(20))
    expect(await payer.ledger()).toEqual(ledger)
    expect((await payer.subscription()).paidPeriods).toBe(3)
  })

  it('a key that had been voided is told as a decline, and its retry is announced', async () => {
    const { studio, payer, restore } = await backedUpPayer()
    vi.spyOn(studio.gateway, 'charge').mockRejectedValueOnce(new Error('unreachable'))
    await studio.moveTo(day(7))
    await payer.cancel()
    await studio.moveTo(day(8))

    await restore()
    await studio.moveTo(day(8, 23))
    expect(await payer.ledger()).toEqual(['success', 'failed'])
    expect(await payer.alertTimes('charge_failed')).toEqual([day(8)])
    expect(await payer.alertTimes('charge_retry')).toEqual([day(9, -3)])
  })
})
