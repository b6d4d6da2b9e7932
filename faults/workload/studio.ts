import assert from 'node:assert/strict'
import type { Notification, SubscriptionDetail } from '@dueday/api'
import pMap from 'p-map'
import { account, subscribe } from '../support/http'
import type { Installation } from '../support/installation'
import { checkDelivered } from './deliveries'

const PLANS = 10
const PRICE = 1000
const PROVIDER = 'provider@faults.test'

/** A provider whose subscriptions all renew on Mondays. */
export async function openStudio(site: Installation, payerCount: number) {
  const provider = await account(site, PROVIDER, 'signup')
  await provider.call('PUT', '/provider', { businessName: 'Studio', payoutCurrency: 'USD' })
  const plans = await pMap(Array(PLANS).keys(), (number) =>
    provider.call('POST', '/plans', {
      name: `Plan ${number}`,
      amountMinor: PRICE,
      interval: 'weekly',
    }),
  )
  const payers = await pMap(Array(payerCount).keys(), async (number) => {
    const payer = await account(site, `payer-${number}@faults.test`, 'signup')
    const ids = await pMap(plans, ({ id }) => subscribe(payer, id), { concurrency: 1 })
    return { email: payer.user.email, ids }
  })

  async function checkPayer({ email, ids }: (typeof payers)[number], periods: number) {
    const payer = await account(site, email, 'login')
    const owner = await account(site, PROVIDER, 'login')
    const inbox = await payer.list<Notification>('/notifications')
    for (const id of ids) {
      const ledger = await site.outside.gateway.ledger(id)
      const entered = (result: string) => ledger.filter((entry) => entry.result === result).length
      const alerted = (type: string) =>
        inbox.filter((n) => n.refId === id && n.type === type).length
      const { attempts, state } = await owner.call<SubscriptionDetail>('GET', `/customers/${id}`)
      assert.equal(
        entered('success'),
        periods,
        `${entered('success')} charges for ${periods} periods`,
      )
      assert.deepEqual(
        attempts.map((attempt) => `${attempt.id} ${attempt.result}`).sort(),
        ledger.map(({ key, result }) => `${key} ${result}`).sort(),
      )
      assert.deepEqual(
        { state, paidAlerts: alerted('charge_success'), declineAlerts: alerted('charge_failed') },
        { state: 'active', paidAlerts: periods, declineAlerts: entered('failed') },
      )
    }
    checkDelivered(site, payer.user, inbox)
    return inbox.length
  }

  return {
    provider,
    subscriptionIds: payers.flatMap(({ ids }) => ids),

    /** Each period is in the gateway's ledger once, and the server's books and alerts agree. */
    async check(periods: number) {
      const inboxes = await pMap(payers, (payer) => checkPayer(payer, periods), { concurrency: 2 })
      const owner = await account(site, PROVIDER, 'login')
      const settlements = await owner.list<{ amountMinor: number }>('/provider/settlements')
      const charges = payerCount * PLANS * periods
      assert.equal(
        settlements.reduce((sum, { amountMinor }) => sum + amountMinor, 0),
        charges * PRICE,
      )
      return { charges, alerts: inboxes.reduce((sum, count) => sum + count) }
    },
  }
}
