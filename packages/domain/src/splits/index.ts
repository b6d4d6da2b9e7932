// Yours to fill (splits): keep these signatures.
import type { CalendarDate, DateRange } from '@dueday/dates'
import type { Money } from '@dueday/money'
import type { AlertWindow, PlannedAlert } from '../alerts'
import type { Commitment, Entry } from '../entries'

export interface SplitView {
  id: string
  expenseId: string
  ownerId: string
}

/** The owner's part of one due date's amount, or with no date, of the current price. */
export const ownShare = (_split: SplitView, _date: CalendarDate | null, price: Money): number =>
  price.amountMinor
/** An accepted member's shares. None for the owner, whose bill is counted already. */
export const splitEntries = (
  _s: SplitView,
  _userId: string,
  _range: DateRange,
  _today: CalendarDate,
): Entry[] => []
export const splitCommitment = (
  _s: SplitView,
  _userId: string,
  _today: CalendarDate,
): Commitment | null => null
export const splitAlerts = (
  _s: SplitView,
  _userId: string,
  _window: AlertWindow,
): PlannedAlert[] => []
export const owedToUser = (_s: SplitView, _userId: string, _today: CalendarDate): Money[] => []
