import { laterDate, localDate, type CalendarDate } from '@dueday/dates'
import {
  dueAlert,
  trialAlerts,
  type Alert,
  type AlertSubject,
  type AlertWindow,
  type PlannedAlert,
} from '../alerts'
import { firstPeriodFrom, periodDate } from './periods'
import { isInTrial, isLive, type PayerSubscription } from './subscription'

const RENEWAL_NOTICE_DAYS = 3

type Named = Pick<
  PayerSubscription,
  'id' | 'planName' | 'businessName' | 'amountMinor' | 'currency'
>

export function subscriptionSubject(
  { id, planName, businessName, amountMinor, currency }: Named,
  message: string,
  params?: AlertSubject['params'],
): AlertSubject {
  return {
    topic: 'subscription',
    refId: id,
    message,
    params: { name: planName, business: businessName, amountMinor, currency, ...params },
  }
}

/** The `charge_retry` of the retry that is scheduled for `retryDate`. */
export function retryAlert(subscription: PayerSubscription, retryDate: CalendarDate): Alert {
  const { id, paidPeriods, retryCount } = subscription
  return {
    ...subscriptionSubject(subscription, 'chargeRetry', { date: retryDate }),
    type: 'charge_retry',
    key: `charge_retry:${id}:${paidPeriods}:${retryCount}`,
  }
}

/** The `due_soon` alerts of the renewals still to come, in order of their days. Lazy and endless. */
export function* renewalAlerts(
  subscription: PayerSubscription,
  window: Omit<AlertWindow, 'until'>,
): Generator<PlannedAlert> {
  const { state, opening, paidPeriods } = subscription
  if (!isLive(state)) return
  const subject = subscriptionSubject(subscription, 'renewalDue')
  const first = Math.max(
    // The first charge is no renewal, and a period that is past due has alerts of its own.
    opening === 'carry_over' ? 0 : 1,
    state === 'past_due' ? paidPeriods + 1 : paidPeriods,
    firstPeriodFrom(subscription, laterDate(window.today, window.remindFrom)),
  )
  for (let period = first; ; period += 1) {
    yield* dueAlert(subject, periodDate(subscription, period), RENEWAL_NOTICE_DAYS, window)
  }
}

export function subscriptionTrialAlerts(
  subscription: PayerSubscription,
  window: Omit<AlertWindow, 'until'>,
): PlannedAlert[] {
  if (!isInTrial(subscription)) return []
  const subject = subscriptionSubject(subscription, 'trialEnding')
  return trialAlerts(subject, subscription.anchorDate, window)
}

/** Every alert of a subscription that can be foreseen and whose day is in the window. */
export function subscriptionAlerts(
  subscription: PayerSubscription,
  timeZone: string,
  window: AlertWindow,
): PlannedAlert[] {
  const { nextChargeAt, retryReminderDate } = subscription
  const alerts = subscriptionTrialAlerts(subscription, window)
  if (nextChargeAt && retryReminderDate && retryReminderDate >= window.remindFrom) {
    const retryDate = localDate(Date.parse(nextChargeAt), timeZone)
    alerts.push({ ...retryAlert(subscription, retryDate), day: retryReminderDate })
  }
  for (const alert of renewalAlerts(subscription, window)) {
    if (alert.day > window.until) break
    alerts.push(alert)
  }
  return alerts.filter(({ day }) => day <= window.until)
}
