import type { SubscriptionDetail } from '@dueday/api'

/** Charges and periods paid another way as one list, the latest first. */
export function timelineOf({ attempts, paidElsewhere }: SubscriptionDetail) {
  const marked = paidElsewhere.map(({ markedAt, ...period }) => ({
    ...period,
    id: period.periodDate,
    attemptedAt: markedAt,
    result: 'success' as const,
    cause: 'paid_elsewhere' as const,
    failureReason: null,
  }))
  return [...attempts, ...marked]
    .sort((one, other) => Date.parse(one.attemptedAt) - Date.parse(other.attemptedAt))
    .reverse()
}
