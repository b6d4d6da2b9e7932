import type { DateRange } from '@dueday/dates'
import type { Commitment, Entry } from '../entries'
import { firstPeriodFrom, periodDate } from './periods'
import { isInTrial, isLive, type PayerSubscription } from './subscription'

function payable({ id, planName, amountMinor, currency, state }: PayerSubscription) {
  return {
    source: 'subscription',
    refId: id,
    name: planName,
    category: 'other',
    amountMinor,
    currency,
    ownMinor: amountMinor,
    // After a decline the payer may have to act.
    automatic: state !== 'past_due',
  } as const
}

function periodEntry(subscription: PayerSubscription, period: number): Entry {
  const state = period < subscription.paidPeriods ? 'paid' : 'due'
  return { ...payable(subscription), date: periodDate(subscription, period), state }
}

/** The periods that begin in the range. Of an ended subscription only the paid ones count. */
export function subscriptionEntries(subscription: PayerSubscription, range: DateRange): Entry[] {
  const end = isLive(subscription.state) ? Infinity : subscription.paidPeriods
  const entries: Entry[] = []
  for (let period = firstPeriodFrom(subscription, range.from); period < end; period += 1) {
    const entry = periodEntry(subscription, period)
    if (entry.date > range.through) break
    entries.push(entry)
  }
  return entries
}

export function subscriptionCommitment(subscription: PayerSubscription): Commitment | null {
  if (!isLive(subscription.state)) return null
  const inTrial = isInTrial(subscription)
  return {
    ...payable(subscription),
    cycle: subscription.interval,
    customDays: null,
    status: inTrial ? 'trial' : 'active',
    trialEndDate: inTrial ? subscription.anchorDate : null,
    next: periodEntry(subscription, subscription.paidPeriods),
  }
}
