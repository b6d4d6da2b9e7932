import { createHash } from 'node:crypto'
import { pollTime, type ChargeCause } from '@dueday/domain'
import { v7 } from 'uuid'
import type { SubscriptionRecord } from '../../repository/billing/subscriptions'
import type { AttemptRow, SubscriptionRow } from '../../repository/tables/billing'
import type { BillingChanges } from './changes'

/** What to ask of the gateway once the transaction that booked it has committed. */
export type Errand =
  | { kind: 'charge' | 'poll'; attempt: AttemptRow; currency: string }
  | { kind: 'release'; subscriptionId: string; externalSubCode: string }

/**
 * The same try at the same period always has the same id, which is its key at the gateway. A server
 * restored from a backup is so given the answers that it lost, and charges nothing again.
 */
export function attemptId(
  subscription: Pick<
    SubscriptionRow,
    'id' | 'paidPeriods' | 'periodAttempts' | 'paidUntil' | 'anchorAt'
  >,
): string {
  const { id, paidPeriods, periodAttempts, paidUntil, anchorAt } = subscription
  const random = createHash('sha256').update(`${id} ${paidPeriods} ${periodAttempts}`).digest()
  // Leading with the period's start keeps new ids together in their indexes.
  return v7({ msecs: paidUntil ?? anchorAt, random })
}

/** A pending attempt on the first unpaid period. */
export function nextAttempt(
  record: SubscriptionRecord,
  cause: AttemptRow['cause'],
  now: number,
): AttemptRow {
  return {
    id: attemptId(record),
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
    periodAttempts: record.periodAttempts + 1,
    pendingAttemptId: attempt.id,
    gatewayAt: pollTime(now, now),
    newCardAt: null,
  })
  return { kind: 'charge', attempt, currency: record.currency }
}
