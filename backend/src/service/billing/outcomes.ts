import { localDate, monthOf } from '@dueday/dates'
import {
  advance,
  answerTime,
  declineKind,
  isLive,
  type FailureReason,
  type Standing,
} from '@dueday/domain'
import { v7 as newId } from 'uuid'
import type { ChargeAnswer } from '../../gateways/billing/billing-gateway'
import { lockSubscriptions, type SubscriptionRecord } from '../../repository/billing/subscriptions'
import type { AttemptRow } from '../../repository/tables/billing'
import { tellPayer, tellProviderOfEnd } from './alerts'
import type { Errand } from './attempts'
import type { BillingChanges } from './changes'
import { periodEnd } from './periods'
import { planRetryReminder } from './reminders'
import { FIGURES } from './totals'

/** `answer` is null where the gateway gave none, and for a release, which has none to give. */
export interface Outcome {
  errand: Errand
  answer: ChargeAnswer | null
}

export function withPeriodPaid(record: SubscriptionRecord, at: number): SubscriptionRecord {
  const paid = advance(record, {
    kind: 'paid',
    at,
    periodEnd: periodEnd(record, record.paidPeriods),
  })
  return Object.assign(paid, { periodAttempts: 0 })
}

/** With no attempt left pending, the cards of an ended subscription can be given up. */
function closeAttempt(changes: BillingChanges, before: SubscriptionRecord, standing: Standing) {
  const gatewayAt = isLive(standing.state) ? null : changes.work.now
  return changes.update(before, { ...standing, pendingAttemptId: null, gatewayAt })
}

function recordSuccess(
  changes: BillingChanges,
  before: SubscriptionRecord,
  { id, cause, amountMinor, attemptedAt }: AttemptRow,
  { settlementId: externalId, settledAt }: Extract<ChargeAnswer, { result: 'success' }>,
): void {
  const { work } = changes
  const after = closeAttempt(
    changes,
    before,
    withPeriodPaid(before, answerTime(attemptedAt, work.now)),
  )
  const { providerId, currency } = after
  changes.settlements.push({
    id: newId(),
    providerId,
    amountMinor,
    currency,
    settledAt,
    externalId,
  })

  const month = monthOf(localDate(settledAt, after.providerZone))
  const takings = { providerId, bucket: currency, total: amountMinor }
  changes.totals.push({ ...takings, figure: FIGURES.collectedIn(month) })
  if (cause !== 'scheduled') changes.totals.push({ ...takings, figure: FIGURES.recoveredIn(month) })
  tellPayer(work, after, { type: 'charge_success', occasion: id, message: 'chargeSucceeded' })
}

function recordFailure(
  changes: BillingChanges,
  before: SubscriptionRecord,
  { id, cause, attemptedAt }: AttemptRow,
  reason: FailureReason,
): void {
  const { work } = changes
  const kind = declineKind(cause)
  const at = answerTime(attemptedAt, work.now)
  const after = closeAttempt(changes, before, advance(before, { kind, at, reason }))
  // A live one meets a voided key only after a restore, and must be told as of any decline.
  if (reason === 'voided' && !isLive(before.state)) return

  const wording =
    after.nextChargeAt === null
      ? { message: 'lastChargeDeclined' }
      : {
          message: 'chargeDeclined',
          params: { date: localDate(after.nextChargeAt, after.payerZone) },
        }
  tellPayer(work, after, { type: 'charge_failed', occasion: id, ...wording })
  if (after.state === 'failed') tellProviderOfEnd(work, after)
  else if (kind === 'declined') planRetryReminder(changes, after)
}

const subscriptionIdOf = (errand: Errand) =>
  errand.kind === 'release' ? errand.subscriptionId : errand.attempt.subscriptionId

export async function recordOutcomes(changes: BillingChanges, outcomes: Outcome[]): Promise<void> {
  const ids = outcomes.map(({ errand }) => subscriptionIdOf(errand))
  const records = new Map((await lockSubscriptions(changes.work.db, ids)).map((r) => [r.id, r]))

  for (const { errand, answer } of outcomes) {
    const record = records.get(subscriptionIdOf(errand))
    if (!record) continue
    if (errand.kind === 'release') {
      changes.update(record, { gatewayAt: null })
      continue
    }
    // A poll and the call that it asks about may both bring the answer. Only the first counts.
    const { attempt } = errand
    if (record.pendingAttemptId !== attempt.id) continue
    const isAnswered = answer !== null && answer.result !== 'pending'
    if (isAnswered || errand.kind === 'charge') changes.show(record)
    if (!isAnswered) continue

    records.delete(record.id)
    const { result, externalRef } = answer
    const failureReason = result === 'failed' ? answer.reason : null
    changes.answeredAttempts.push({ id: attempt.id, result, externalRef, failureReason })
    if (result === 'success') recordSuccess(changes, record, attempt, answer)
    else recordFailure(changes, record, attempt, answer.reason)
  }
}
