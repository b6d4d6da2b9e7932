import { subscriptionSubject, type Alert, type AlertSubject, type AlertType } from '@dueday/domain'
import type { SubscriptionRecord } from '../../repository/billing/subscriptions'
import type { Work } from '../work'

/** Alerts about charges are mailed as well, since a phone learns of them only when it syncs. */
export function alertPayer(work: Work, record: SubscriptionRecord, alert: Alert): void {
  const mail = alert.type !== 'due_soon' && alert.type !== 'trial_ending'
  if (record.payerUserId) work.alert(record.payerUserId, alert, { mail })
}

export function tellPayer(
  work: Work,
  record: SubscriptionRecord,
  news: { type: AlertType; occasion: string; message: string; params?: AlertSubject['params'] },
): void {
  const { type, occasion, message, params } = news
  const subject = subscriptionSubject(record, message, params)
  alertPayer(work, record, { ...subject, type, key: `${type}:${occasion}` })
}

export function tellPayerOfEnd(work: Work, record: SubscriptionRecord): void {
  const type = 'subscription_ended'
  tellPayer(work, record, { type, occasion: record.id, message: 'cancelledByProvider' })
}

export function tellProviderOfEnd(work: Work, record: SubscriptionRecord): void {
  if (!record.providerUserId) return
  const message = record.state === 'failed' ? 'customerFailed' : 'customerCancelled'
  const alert: Alert = {
    ...subscriptionSubject(record, message),
    topic: 'customer',
    type: 'subscription_ended',
    key: `subscription_ended:${record.id}`,
  }
  work.alert(record.providerUserId, alert, { mail: record.state === 'failed' })
}
