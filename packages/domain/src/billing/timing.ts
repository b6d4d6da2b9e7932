import { DAY_MS, HOUR_MS, MINUTE_MS } from '@dueday/dates'

/** Counted in days of 24 hours from the first decline, so all three fit into a weekly period. */
export const RETRY_DAYS = [1, 3, 5]

/** A reminder that came later than this before its retry would leave no time to act. */
export const RETRY_NOTICE_MS = 2 * HOUR_MS

const PROMPT_ANSWER_MS = HOUR_MS
const LONGEST_POLL_WAIT_MS = 6 * HOUR_MS

/**
 * An answer is dated at its attempt. One that was learnt much later is dated then, or the next
 * charge could follow the payer's first word of this one at once.
 */
export function answerTime(attemptedAt: number, now: number): number {
  return now - attemptedAt <= PROMPT_ANSWER_MS ? attemptedAt : now
}

/** When retry `number` runs, or null if there is none. Downtime never brings two within a day. */
export function retryTime(number: number, firstDeclinedAt: number, lastDeclinedAt: number) {
  const days = RETRY_DAYS[number - 1]
  if (days === undefined) return null
  return Math.max(firstDeclinedAt + days * DAY_MS, lastDeclinedAt + DAY_MS)
}

/** A period is charged when it begins, but periods missed in downtime come one a day. */
export function renewalTime(periodStart: number, lastPaidAt: number): number {
  return Math.max(periodStart, lastPaidAt + DAY_MS)
}

/** A question left open since `since` is asked again after a minute, then at ever longer waits. */
export function pollTime(since: number, now: number): number {
  return now + Math.min(Math.max(now - since, MINUTE_MS), LONGEST_POLL_WAIT_MS)
}

/** The first instant at which a payer may press "Retry now" again. */
export function retryNowFrom(lastUsedAt: number | null): number | null {
  return lastUsedAt === null ? null : lastUsedAt + DAY_MS
}
