import type { CalendarDate } from '@dueday/dates'
import type { AlertTopic, AlertType } from '@dueday/domain'

export interface NotificationRow {
  id: string
  userId: string
  day: CalendarDate
  slot: string
  type: AlertType
  topic: AlertTopic
  refId: string
  keys: string
  message: string
  params: string
  sentAt: number
  read: number
}

export interface OutboxRow {
  id: string
  channel: 'mail' | 'push'
  /** An address for mail, a user's id for push. */
  recipient: string
  payload: string
  tries: number
  nextAt: number
  expiresAt: number
}

export interface AlertTables {
  notifications: NotificationRow
  alertedOccasions: { userId: string; key: string }
  outbox: OutboxRow
}
