import { pollTime, type ChargeCause } from '@dueday/domain'
import { v7 as newId } from 'uuid'
import type { SubscriptionRecord } from '../../repository/billing/subscriptions'
import type { AttemptRow } from '../../repository/tables/billing'
import type { BillingChanges } from './changes'

/** What to ask of the gateway once the transaction that booked it has committed. */
export type Errand =
  | { kind: 'charge' | 'poll'; attempt: AttemptRow; currency: string }
  | { kind: 'release'; subscriptionId: string; externalSubCode: string }

/** A pending attempt on the first unpaid period. */
export function nextAttempt(
  record: SubscriptionRecord,
  cause: AttemptRow['cause'],
  now: number,
): AttemptRow {
  return {
    id: newId(),
    subscriptionId: record.id,
    number: record.attemptCount + 1,
    period: record.paidPeriods,
    cause,
    amountMinor: record.amountMinor,
    cardAuthRef: record.cardAuthRef,
    attemptedAt: now,
    result: 'pending',
    failureReason: null,
    externalRef: null,
  }
}

/** Books the attempt together with its first poll, so that a crash after the commit loses nothing. */
export function startAttempt(
  changes: BillingChanges,
  record: SubscriptionRecord,
  cause: ChargeCause,
): Errand {
  const { now } = changes.work
  const attempt = nextAttempt(record, cause, now)
  changes.newAttempts.push(attempt)
  changes.update(record, {
    attemptCount: attempt.number,
    pendingAttemptId: attempt.id,
    gatewayAt: pollTime(now, now),
    newCardAt: null,
  })
  return { kind: 'charge', attempt, currency: record.currency }
}
