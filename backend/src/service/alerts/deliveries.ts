import type { Notification } from '@dueday/api'
import { DAY_MS } from '@dueday/dates'
import { v7 as newId } from 'uuid'
import type { Mail } from '../../gateways/mailer'
import type { OutboxRow } from '../../repository/tables/alerts'

const RETRY_FOR_MS = 3 * DAY_MS

function delivery(
  channel: OutboxRow['channel'],
  recipient: string,
  content: Mail | Notification,
  now: number,
  expiresAt = now + RETRY_FOR_MS,
): OutboxRow {
  const payload = JSON.stringify(content)
  return { id: newId(), channel, recipient, payload, tries: 0, nextAt: now, expiresAt }
}

export function mailDelivery(mail: Mail, now: number, expiresAt?: number): OutboxRow {
  return delivery('mail', mail.to, mail, now, expiresAt)
}

export function pushDelivery(notification: Notification, now: number): OutboxRow {
  return delivery('push', notification.userId, notification, now)
}
