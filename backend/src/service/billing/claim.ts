import { pollTime } from '@dueday/domain'
import { findAttempts } from '../../repository/billing/attempts'
import {
  lockDueSubscriptions,
  type SubscriptionRecord,
} from '../../repository/billing/subscriptions'
import type { AttemptRow } from '../../repository/tables/billing'
import { startAttempt, type Errand } from './attempts'
import type { BillingChanges } from './changes'
import { sendDueReminders } from './reminders'

// A retry has a reminder too, and shares no index page with its neighbours. A full batch of them
// would keep requests waiting nearly twice as long as one of renewals.
const ROOM_FOR_A_RETRY = 3

function dueErrand(
  changes: BillingChanges,
  record: SubscriptionRecord,
  pending: AttemptRow | undefined,
): Errand | undefined {
  const { now } = changes.work
  const { id, gatewayAt, nextChargeAt, currency, externalSubCode } = record
  if (gatewayAt !== null) {
    if (gatewayAt > now) return undefined
    // Booking the next question first keeps other workers off this one, and outlives a crash.
    const since = pending?.attemptedAt ?? record.endedAt ?? now
    changes.update(record, { gatewayAt: pollTime(since, now) })
    return pending
      ? { kind: 'poll', attempt: pending, currency }
      : { kind: 'release', subscriptionId: id, externalSubCode }
  }
  if (nextChargeAt !== null && nextChargeAt <= now) {
    return startAttempt(changes, record, record.state === 'past_due' ? 'retry' : 'scheduled')
  }
  return record.newCardAt === null ? undefined : startAttempt(changes, record, 'new_card')
}

/** Takes up to `limit` subscriptions that have work due and that no other worker holds. */
export async function claimDue(changes: BillingChanges, limit: number) {
  const { db, now } = changes.work
  const due = await lockDueSubscriptions(db, now, limit)
  let room = limit
  const records = due.filter(
    ({ state }) => (room -= state === 'past_due' ? ROOM_FOR_A_RETRY : 1) >= 0,
  )
  const pendingIds = records.flatMap(({ pendingAttemptId }) => pendingAttemptId ?? [])
  const pending = new Map((await findAttempts(db, pendingIds)).map((a) => [a.subscriptionId, a]))
  const errands = records.flatMap(
    // Reminders come first, so that even after downtime no retry starts without its own.
    (record) => dueErrand(changes, sendDueReminders(changes, record), pending.get(record.id)) ?? [],
  )
  return { found: due.length, errands }
}
