// Every move of a subscription, as one table. A charge with no answer yet is no event: "unknown" is
// never treated as "declined".
import type { AttemptCause, FailureReason, SubscriptionState } from './subscription'
import { renewalTime, retryTime } from './timing'

/** Where a subscription stands. Instants are epoch milliseconds. */
export interface Standing {
  state: SubscriptionState
  paidPeriods: number
  /** The end of the time that has been paid for, an earlier subscription's included. */
  paidUntil: number | null
  /** The number of the retry that is scheduled. */
  retryCount: number
  nextChargeAt: number | null
  firstDeclinedAt: number | null
  failureReason: FailureReason | null
  endedAt: number | null
}

interface Events {
  /** The first unpaid period, which ends at `periodEnd`, was paid by card or another way. */
  paid: { periodEnd: number }
  declined: { reason: FailureReason }
  /** A charge that the payer asked for, outside the schedule, was declined. */
  extraDeclined: { reason: FailureReason }
  cancelled: object
}

type EventOf<Kind extends keyof Events> = { kind: Kind; at: number } & Events[Kind]

type Move<Kind extends keyof Events> = (from: Standing, event: EventOf<Kind>) => Partial<Standing>

const stay = () => ({})

const extendAccess: Move<'paid'> = ({ paidPeriods }, { periodEnd }) => ({
  paidPeriods: paidPeriods + 1,
  paidUntil: periodEnd,
  retryCount: 0,
  firstDeclinedAt: null,
  failureReason: null,
})

const renew: Move<'paid'> = (from, event) => ({
  ...extendAccess(from, event),
  state: 'active',
  nextChargeAt: renewalTime(event.periodEnd, event.at),
})

const retryOrFail: Move<'declined'> = (from, { at, reason }) => {
  const firstDeclinedAt = from.firstDeclinedAt ?? at
  const nextChargeAt = retryTime(from.retryCount + 1, firstDeclinedAt, at)
  const declined = { firstDeclinedAt, nextChargeAt, failureReason: reason }
  return nextChargeAt === null
    ? { ...declined, state: 'failed', endedAt: at }
    : { ...declined, state: 'past_due', retryCount: from.retryCount + 1 }
}

const noteReason: Move<'extraDeclined'> = (_, { reason }) => ({ failureReason: reason })

/** What cancelling sets, which is the same from every state. */
export function cancellation(endedAt: number) {
  return { state: 'cancelled', nextChargeAt: null, endedAt } as const
}

const cancel: Move<'cancelled'> = ({ endedAt }, { at }) => cancellation(endedAt ?? at)

const MOVES: Record<SubscriptionState, { [Kind in keyof Events]: Move<Kind> }> = {
  trialing: { paid: renew, declined: retryOrFail, extraDeclined: stay, cancelled: cancel },
  active: { paid: renew, declined: retryOrFail, extraDeclined: stay, cancelled: cancel },
  past_due: { paid: renew, declined: retryOrFail, extraDeclined: noteReason, cancelled: cancel },
  failed: { paid: extendAccess, declined: stay, extraDeclined: stay, cancelled: cancel },
  cancelled: { paid: extendAccess, declined: stay, extraDeclined: stay, cancelled: stay },
}

export function advance<Subject extends Standing, Kind extends keyof Events>(
  from: Subject,
  event: EventOf<Kind>,
): Subject {
  return { ...from, ...MOVES[from.state][event.kind](from, event) }
}

/** Only the schedule's own attempts use up retries. */
export function declineKind(cause: AttemptCause): 'declined' | 'extraDeclined' {
  return cause === 'scheduled' || cause === 'retry' ? 'declined' : 'extraDeclined'
}

export function openingStanding(anchorAt: number, carriesOver: boolean): Standing {
  return {
    state: carriesOver ? 'active' : 'trialing',
    paidPeriods: 0,
    paidUntil: carriesOver ? anchorAt : null,
    retryCount: 0,
    nextChargeAt: anchorAt,
    firstDeclinedAt: null,
    failureReason: null,
    endedAt: null,
  }
}
