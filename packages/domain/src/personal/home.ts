import { addDays, daysBetween, monthOf, monthRange, type CalendarDate } from '@dueday/dates'
import { totalsByCurrency, type Money } from '@dueday/money'
import type { Commitment, Entry } from '../entries'
import { owedToUser } from '../splits'
import { entriesIn, type PersonalData } from './personal-data'

const TRIAL_NOTICE_DAYS = 7

/** Each figure has one amount for each currency, since currencies are never added. */
export interface MonthTotals {
  total: Money[]
  paid: Money[]
  leftToPay: Money[]
  owedToUser: Money[]
}

/** `entries` are this month's, for a caller that has them already. */
export function monthTotals(
  data: PersonalData,
  today: CalendarDate,
  entries: Entry[] = entriesIn(data, monthRange(monthOf(today)), today),
): MonthTotals {
  return {
    total: totalsByCurrency(entries),
    paid: totalsByCurrency(entries.filter(({ state }) => state === 'paid')),
    leftToPay: totalsByCurrency(entries.filter(({ state }) => state === 'due')),
    owedToUser: totalsByCurrency(data.splits.flatMap((s) => owedToUser(s, data.userId, today))),
  }
}

export function trialsEndingSoon(commitments: Commitment[], today: CalendarDate): Commitment[] {
  const horizon = addDays(today, TRIAL_NOTICE_DAYS)
  const endOf = ({ trialEndDate }: Commitment) => trialEndDate ?? today
  return commitments
    .filter((commitment) => commitment.status === 'trial' && endOf(commitment) <= horizon)
    .sort((a, b) => daysBetween(endOf(b), endOf(a)))
}
