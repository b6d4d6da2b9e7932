import { expect, it } from 'vitest'
import { findSubscription } from '../../repository/billing/subscriptions'
import { CARDS, day, openStudio } from '../../testing/studio'
import { seedSubscribers } from '../../testing/subscribers'
import { requestDeletion } from '../deletion/request'
import { saveProfile } from './providers'

/** A subscription in each state, one of them with a charge in flight. */
async function mixedStudio() {
  const studio = await openStudio({ interval: 'weekly' })
  const failed = await studio.subscribe({ card: CARDS.declining })
  const [active, pending, left] = [
    await studio.subscribe(),
    await studio.subscribe(),
    await studio.subscribe(),
  ]
  await left.cancel()
  await pending.script('slow-success')
  await studio.moveTo(day(7))
  const pastDue = await studio.subscribe({ card: CARDS.declining })
  const trialing = await studio.newPayer()
  await trialing.subscribe({ planId: (await studio.addPlan({ trialDays: 7 })).id })
  return { studio, live: [active, pending, pastDue, trialing], ended: [failed, left] }
}

async function standingsOf({ studio, live, ended }) {
  const standings = []
  for (const { subscriptionId } of [...live, ...ended]) {
    const record = await findSubscription(studio.server.context.db, subscriptionId)
    // What is left differs between two studios only by ids and names.
    const fields = Object.entries(record).filter(([name]) => /^state$|At$|Until$|Count$/.test(name))
    standings.push(Object.fromEntries(fields))
  }
  return standings
}

it('a closing leaves each subscription as cancelling it would, before any job has run', async () => {
  const [closed, cancelled] = [await mixedStudio(), await mixedStudio()]
  await requestDeletion(closed.studio.server.context, closed.studio.provider.id)
  for (const payer of cancelled.live) await payer.cancel()
  expect(await standingsOf(closed)).toEqual(await standingsOf(cancelled))
})

it('a closing is told to those it ended, by the plan’s name and not the business’s', async () => {
  const { studio, live, ended } = await mixedStudio()
  await requestDeletion(studio.server.context, studio.provider.id)
  await studio.moveTo(day(8))

  for (const payer of live) {
    const told = (await payer.alerts()).filter(({ type }) => type === 'subscription_ended')
    expect(told).toMatchObject([{ params: { name: 'Yoga', business: 'Closed business' } }])
  }
  for (const payer of ended) expect(await payer.alerts()).toEqual([])
  expect(await live[1].subscriptions()).toMatchObject([
    { state: 'cancelled', accessUntil: day(14) },
  ])
  expect(await studio.everythingKept()).not.toContain('Sunrise')
})

it('reaches more payers than one batch holds, also behind a renaming', async () => {
  const studio = await openStudio()
  const { context } = studio.server
  await seedSubscribers(context, studio.plan.id, 300)
  await saveProfile(context, studio.provider.id, { businessName: 'Dusk', payoutCurrency: 'USD' })
  await requestDeletion(context, studio.provider.id)
  await studio.moveTo(day(1))

  const alerts = await context.db.selectFrom('notifications').select('type').execute()
  expect(alerts).toEqual(Array.from({ length: 300 }, () => ({ type: 'subscription_ended' })))
  expect(await context.db.selectFrom('gatewayCharges').selectAll().execute()).toEqual([])
})
