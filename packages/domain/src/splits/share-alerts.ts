import { laterDate } from '@dueday/dates'
import { dueAlert, type AlertWindow, type PlannedAlert } from '../alerts'
import { memberOf, openShares } from './spending'
import { OWNER_SEAT, personName, seatById, type SplitFacts } from './split'

/** An accepted member's `due_soon` alerts for the shares still to come, in order of their days. */
export function* shareDueAlerts(
  split: SplitFacts,
  userId: string,
  window: Omit<AlertWindow, 'until'>,
): Generator<PlannedAlert> {
  if (!memberOf(split, userId).seat) return
  const { name, reminderLeadDays } = split.bill
  const owner = personName(seatById(split, OWNER_SEAT))
  const from = laterDate(window.today, window.remindFrom)
  for (const { date, amountMinor, currency } of openShares(split, userId, from, window.today)) {
    const params = { name, owner, amountMinor, currency }
    const subject = { topic: 'split', refId: split.id, message: 'shareDue', params } as const
    yield* dueAlert(subject, date, reminderLeadDays, window)
  }
}

export function splitAlerts(
  split: SplitFacts,
  userId: string,
  window: AlertWindow,
): PlannedAlert[] {
  const alerts: PlannedAlert[] = []
  for (const alert of shareDueAlerts(split, userId, window)) {
    if (alert.day > window.until) break
    alerts.push(alert)
  }
  return alerts
}
