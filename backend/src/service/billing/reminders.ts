import { addDays, localDate, type CalendarDate } from '@dueday/dates'
import { renewalAlerts, RETRY_NOTICE_MS, retryAlert, subscriptionTrialAlerts } from '@dueday/domain'
import type { SubscriptionRecord } from '../../repository/billing/subscriptions'
import { lastReminderDay, nextReminderDay, reminderAt } from '../zones'
import { alertPayer } from './alerts'
import type { BillingChanges } from './changes'
import { payerView } from './views'

const clockOf = ({ payerZone, reminderHour }: SubscriptionRecord) => ({
  timeZone: payerZone,
  reminderHour,
})

/** The alerts of renewals and of the trial's end whose hour has come, and the time of the next. */
function foreseenAlerts(record: SubscriptionRecord, now: number, until: CalendarDate) {
  const window = { today: localDate(now, record.payerZone), remindFrom: record.remindFrom }
  const view = payerView(record)
  const alerts = subscriptionTrialAlerts(view, window)
  for (const alert of renewalAlerts(view, window)) {
    alerts.push(alert)
    if (alert.day > until) break
  }
  const [nextDay] = alerts.flatMap(({ day }) => (day > until ? day : [])).sort()
  return {
    due: alerts.filter(({ day }) => day <= until),
    remindAt: nextDay ? reminderAt(nextDay, clockOf(record)) : null,
  }
}

/** For a new subscription, or a payer whose reminder hour or zone has changed. */
export function plannedReminders(record: SubscriptionRecord, now: number) {
  const remindFrom = nextReminderDay(now, clockOf(record))
  const { remindAt } = foreseenAlerts({ ...record, remindFrom }, now, addDays(remindFrom, -1))
  return { remindFrom, remindAt }
}

function announceRetry(changes: BillingChanges, record: SubscriptionRecord, retryAt: number) {
  const retryDate = localDate(Math.max(retryAt, changes.work.now), record.payerZone)
  alertPayer(changes.work, record, retryAlert(payerView(record), retryDate))
  changes.show(record)
  return changes.update(record, { retryReminderAt: null })
}

/** Books the reminder of the scheduled retry, or sends it now if no reminder hour is left for it. */
export function planRetryReminder(changes: BillingChanges, record: SubscriptionRecord) {
  const retryAt = record.nextChargeAt
  if (retryAt === null) return record
  const day = lastReminderDay(retryAt - RETRY_NOTICE_MS, clockOf(record))
  const retryReminderAt = reminderAt(day, clockOf(record))
  return retryReminderAt > changes.work.now
    ? changes.update(record, { retryReminderAt })
    : announceRetry(changes, record, retryAt)
}

export function sendDueReminders(changes: BillingChanges, record: SubscriptionRecord) {
  const { work } = changes
  let reminded = record
  if (record.remindAt !== null && record.remindAt <= work.now) {
    const until = lastReminderDay(work.now, clockOf(record))
    const { due, remindAt } = foreseenAlerts(record, work.now, until)
    for (const alert of due) alertPayer(work, record, alert)
    reminded = changes.update(record, { remindAt })
  }
  const { retryReminderAt, nextChargeAt } = reminded
  if (retryReminderAt === null || retryReminderAt > work.now || !nextChargeAt) return reminded
  return announceRetry(changes, reminded, nextChargeAt)
}
