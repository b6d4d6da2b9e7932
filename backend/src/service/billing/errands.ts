import { isLive } from '@dueday/domain'
import type { BillingGateway, ChargeAnswer } from '../../gateways/billing/billing-gateway'
import { findSubscription } from '../../repository/billing/subscriptions'
import type { Db } from '../../repository/database/database'
import type { Errand } from './attempts'

/** Never call this inside a transaction. */
export async function runErrand(
  gateway: BillingGateway,
  db: Db,
  errand: Errand,
): Promise<ChargeAnswer | null> {
  if (errand.kind === 'release') {
    await gateway.cancel(errand.externalSubCode)
    return null
  }
  const { id: key, subscriptionId, cardAuthRef, amountMinor } = errand.attempt
  const request = { key, subscriptionId, cardAuthRef, amountMinor, currency: errand.currency }
  if (errand.kind === 'charge') return gateway.charge(request)

  const answer = await gateway.lookUp(key)
  if (answer) return answer
  // Read afresh: a cancellation may have been acknowledged while the gateway was looking.
  const subscription = await findSubscription(db, subscriptionId)
  return subscription && isLive(subscription.state)
    ? gateway.charge(request)
    : gateway.voidCharge(request)
}
