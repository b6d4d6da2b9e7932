import type { Subscription, SubscriptionDetail } from '@dueday/api'
import { advance, isLive, retryNowFrom } from '@dueday/domain'
import { lockSubscriptions, type SubscriptionRecord } from '../../repository/billing/subscriptions'
import type { Context } from '../context'
import { notFound } from '../refusal'
import { tellPayer, tellPayerOfEnd, tellProviderOfEnd } from './alerts'
import { nextAttempt, startAttempt } from './attempts'
import { withChanges, type BillingChanges } from './changes'
import { collectorOf } from './collector'
import { withPeriodPaid } from './outcomes'
import { readSubscription } from './queries'
import { refusal } from './refusals'
import { subscriptionView } from './views'

type Side = 'payerUserId' | 'providerUserId'

async function lockAs(changes: BillingChanges, sides: Side[], userId: string, id: string) {
  const [record] = await lockSubscriptions(changes.work.db, [id])
  if (!record || !sides.some((side) => record[side] === userId)) throw notFound('subscription')
  changes.show(record)
  return record
}

/** A pending attempt may yet pay the period, so nothing else may until it has its answer. */
function requirePayable({ state, pendingAttemptId }: SubscriptionRecord): void {
  if (state !== 'past_due') throw refusal('not_past_due')
  if (pendingAttemptId) throw refusal('charge_pending')
}

/** Ends it on behalf of `userId` and tells the other side. */
export function cancelLocked(changes: BillingChanges, before: SubscriptionRecord, userId: string) {
  const { work } = changes
  const cancelled = advance(before, { kind: 'cancelled', at: work.now })
  if (!isLive(before.state)) return changes.update(before, cancelled)

  const after = changes.update(before, { ...cancelled, gatewayAt: before.gatewayAt ?? work.now })
  if (userId === after.payerUserId) tellProviderOfEnd(work, after)
  else tellPayerOfEnd(work, after)
  return after
}

export function cancelSubscription(
  context: Context,
  userId: string,
  id: string,
): Promise<Subscription> {
  return withChanges(context, async (changes) => {
    const record = await lockAs(changes, ['payerUserId', 'providerUserId'], userId, id)
    return subscriptionView(cancelLocked(changes, record, userId))
  })
}

export async function retryNow(
  context: Context,
  userId: string,
  id: string,
): Promise<SubscriptionDetail> {
  const errand = await withChanges(context, async (changes) => {
    const { now } = changes.work
    const record = await lockAs(changes, ['payerUserId'], userId, id)
    requirePayable(record)
    if (now < (retryNowFrom(record.retriedNowAt) ?? now)) throw refusal('retried_today')
    return startAttempt(changes, changes.update(record, { retriedNowAt: now }), 'retry_now')
  })
  await collectorOf(context).sendNow(errand)
  return readSubscription(context, 'payerUserId', userId, id)
}

export function markPaidElsewhere(
  context: Context,
  userId: string,
  id: string,
): Promise<Subscription> {
  return withChanges(context, async (changes) => {
    const { work } = changes
    const before = await lockAs(changes, ['providerUserId'], userId, id)
    requirePayable(before)
    // Kept among the attempts, so that their unique index allows the period no other payment.
    const payment = {
      ...nextAttempt(before, 'paid_elsewhere', work.now),
      result: 'success',
    } as const
    changes.newAttempts.push(payment)
    const after = changes.update(before, {
      ...withPeriodPaid(before, work.now),
      attemptCount: payment.number,
    })
    tellPayer(work, after, {
      type: 'charge_success',
      occasion: payment.id,
      message: 'paidElsewhere',
    })
    return subscriptionView(after)
  })
}
