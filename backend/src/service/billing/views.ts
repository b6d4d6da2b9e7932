import type { Subscription, SubscriptionDetail } from '@dueday/api'
import { localDate } from '@dueday/dates'
import { periodDate, retryNowFrom, type PayerSubscription } from '@dueday/domain'
import type { SubscriptionRecord } from '../../repository/billing/subscriptions'
import type { AttemptRow, PlanRow } from '../../repository/tables/billing'

export const iso = (instant: number) => new Date(instant).toISOString()
const optionalIso = (instant: number | null) => (instant === null ? null : iso(instant))

export function publicPlan(plan: PlanRow) {
  const { id, name, description, amountMinor, currency, interval, trialDays } = plan
  const archived = plan.archivedAt !== null
  return { id, name, description, amountMinor, currency, interval, trialDays, archived }
}

/** The part of a subscription that the shared rules read. */
export function payerView(record: SubscriptionRecord): PayerSubscription {
  const { retryReminderAt, payerZone } = record
  return {
    id: record.id,
    planName: record.planName,
    businessName: record.businessName,
    amountMinor: record.amountMinor,
    currency: record.currency,
    interval: record.interval,
    state: record.state,
    anchorDate: record.anchorDate,
    paidPeriods: record.paidPeriods,
    opening: record.opening,
    retryCount: record.retryCount,
    nextChargeAt: optionalIso(record.nextChargeAt),
    retryReminderDate: retryReminderAt === null ? null : localDate(retryReminderAt, payerZone),
  }
}

export function subscriptionView(record: SubscriptionRecord): Subscription {
  const trialEnd = record.opening === 'trial' ? record.anchorAt : null
  // Spreading an object into a literal this large is many times slower.
  return Object.assign(payerView(record), {
    planId: record.planId,
    payerUserId: record.payerUserId,
    payerEmail: record.payerEmail,
    payerName: record.payerName,
    accessUntil: optionalIso(record.paidUntil ?? trialEnd),
    cardAuthRef: record.cardAuthRef,
    externalSubCode: record.externalSubCode,
    failureReason: record.failureReason,
    chargePending: record.pendingAttemptId !== null,
    retryNowFrom: optionalIso(retryNowFrom(record.retriedNowAt)),
    createdAt: iso(record.createdAt),
    endedAt: optionalIso(record.endedAt),
  })
}

export function detailView(record: SubscriptionRecord, rows: AttemptRow[]): SubscriptionDetail {
  const detail: SubscriptionDetail = {
    ...subscriptionView(record),
    attempts: [],
    paidElsewhere: [],
  }
  for (const { id, cause, amountMinor, result, failureReason, externalRef, ...row } of rows) {
    const common = { amountMinor, periodDate: periodDate(record, row.period) }
    const at = iso(row.attemptedAt)
    if (cause === 'paid_elsewhere') detail.paidElsewhere.push({ ...common, markedAt: at })
    else {
      const outcome = { result, failureReason, externalRef }
      detail.attempts.push({
        id,
        subscriptionId: record.id,
        attemptedAt: at,
        cause,
        ...common,
        ...outcome,
      })
    }
  }
  return detail
}
