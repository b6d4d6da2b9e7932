// Yours to fill (billing): keep these signatures.
import type { DateRange } from '@dueday/dates'
import type { AlertWindow, PlannedAlert } from '../alerts'
import type { Commitment, Entry } from '../entries'

export interface PayerSubscription {
  id: string
}

export const subscriptionEntries = (
  _s: PayerSubscription,
  _timeZone: string,
  _range: DateRange,
): Entry[] => []
export const subscriptionCommitment = (
  _s: PayerSubscription,
  _timeZone: string,
): Commitment | null => null
export const subscriptionAlerts = (
  _s: PayerSubscription,
  _timeZone: string,
  _window: AlertWindow,
): PlannedAlert[] => []
