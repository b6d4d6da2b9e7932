import { subscriptionAlerts } from '@dueday/domain'
import { expect, it } from 'vitest'
import { CARDS, day, openStudio } from '../../testing/studio'
import { transactAs } from '../accounts/users'
import { eraseBilling } from './deletion'

const erase = (studio, { id }) => transactAs(studio.server.context, id, eraseBilling)

async function syncedSubscriptions(payer, cursor = 0) {
  const answer = await payer.post('/sync', { cursor, sentAt: 0, edits: [] })
  return { saved: answer.changes.subscription?.saved, cursor: answer.cursor }
}

it('erasing a payer cancels, sees a charge in flight through, and leaves the books nameless', async () => {
  const studio = await openStudio({ interval: 'weekly' })
  const payer = await studio.subscribe()
  await payer.script('slow-success')
  await studio.moveTo(day(7))
  await erase(studio, payer)
  await studio.moveTo(day(20))

  expect(await payer.subscriptions()).toEqual([])
  expect(await payer.subscription()).toMatchObject({
    state: 'cancelled',
    payerUserId: null,
    payerEmail: '',
    payerName: '',
  })
  expect(await payer.ledger()).toEqual(['success', 'success'])
  expect(await studio.dashboard()).toMatchObject({
    activeCustomers: 0,
    mrrMinor: 0,
    settlements: [{}, {}],
  })
  expect(await studio.provider.list('/customers?search=person')).toEqual([])
})

it('erasing a provider ends all billing, tells the payers and keeps the settlements', async () => {
  const studio = await openStudio()
  const payers = [await studio.subscribe(), await studio.subscribe({ card: CARDS.declining })]
  const latecomer = await studio.newPayer()
  const { url } = await latecomer.openCheckout()
  await erase(studio, studio.provider)
  expect((await studio.postCard(url, CARDS.approving)).status).toBe(409)
  await studio.moveTo(day(60))

  for (const payer of payers) {
    expect(await payer.subscriptions()).toMatchObject([
      { state: 'cancelled', businessName: 'Closed business' },
    ])
    expect(await payer.ledger()).toHaveLength(1)
    expect(await payer.alertTimes('subscription_ended')).toEqual([day(0)])
  }
  expect(await studio.provider.list('/plans')).toEqual([])
  expect(
    await studio.server.context.db.selectFrom('settlements').selectAll().execute(),
  ).toHaveLength(1)
})

it('gives the phone what it needs to remind under the server’s keys, and news of a renaming', async () => {
  const studio = await openStudio({ interval: 'weekly' })
  const payer = await studio.subscribe({ card: CARDS.declining })
  await payer.script('success', 'success')
  const { saved, cursor } = await syncedSubscriptions(payer)
  const window = { today: '2027-01-31', remindFrom: '2027-02-01', until: '2027-02-12' }
  const planned = subscriptionAlerts(saved[0], 'UTC', window).map(
    ({ day: on, key }) => `${on} ${key}`,
  )

  await studio.changePlan({ name: 'Flow' })
  expect((await syncedSubscriptions(payer, cursor)).saved).toMatchObject([{ planName: 'Flow' }])

  await studio.moveTo(day(12))
  const reminders = (await payer.alerts()).filter(
    ({ type }) => type === 'due_soon' || type === 'charge_retry',
  )
  expect(planned).toHaveLength(3)
  expect(reminders.map(({ sentAt, keys }) => `${sentAt.slice(0, 10)} ${keys}`).sort()).toEqual(
    planned,
  )
})
