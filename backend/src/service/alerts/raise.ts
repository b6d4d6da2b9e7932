import { localDate } from '@dueday/dates'
import { alertSlot, type Alert, type AlertTopic } from '@dueday/domain'
import { describeAlert } from '@dueday/i18n'
import { v7 as newId } from 'uuid'
import {
  insertNotifications,
  insertOccasions,
  toNotification,
} from '../../repository/notifications'
import type { NotificationRow, OutboxRow } from '../../repository/tables/alerts'
import { findRecipients, type Recipient } from '../../repository/users'
import { LOCALE, texts } from '../texts'
import type { Work } from '../work'
import { pushDelivery } from './deliveries'
import { isRestated, restateAlerts } from './restate'

const OPEN_APP = texts.t('mail:openApp')

export interface RaisedAlert {
  userId: string
  alert: Alert
  mail: boolean | undefined
}

interface Addressed extends RaisedAlert {
  user: Recipient
}

interface Shared extends Addressed {
  keys: string[]
}

async function addressed({ db }: Work, raised: RaisedAlert[]): Promise<Addressed[]> {
  const found = await findRecipients(db, [...new Set(raised.map(({ userId }) => userId))])
  const users = new Map(found.map((user) => [user.id, user]))
  return raised.flatMap(({ userId, alert, mail }) => {
    const user = users.get(userId)
    return user ? { userId, alert, mail, user } : []
  })
}

/** Drops the occasions that were alerted before, and joins those that share a slot. */
async function freshAlerts({ db }: Work, raised: Addressed[]): Promise<Shared[]> {
  const occasions = raised.map(({ userId, alert }) => ({ userId, key: alert.key }))
  const fresh = new Set((await insertOccasions(db, occasions)).map((o) => o.userId + o.key))

  const bySlot = new Map<string, Shared>()
  for (const { userId, alert, mail, user } of raised) {
    const slot = userId + alertSlot(alert)
    const first = bySlot.get(slot)
    if (first && isRestated(alert)) first.alert = alert
    if (!fresh.delete(userId + alert.key)) continue
    if (first) first.keys.push(alert.key)
    else bySlot.set(slot, { userId, alert, mail, user, keys: [alert.key] })
  }
  return [...bySlot.values()]
}

function toRow({ user, alert, keys }: Shared, now: number): NotificationRow {
  return {
    id: newId(),
    userId: user.id,
    day: localDate(now, user.timeZone),
    slot: alertSlot(alert),
    type: alert.type,
    topic: alert.topic,
    refId: alert.refId,
    keys: JSON.stringify(keys),
    message: alert.message,
    params: JSON.stringify(alert.params),
    sentAt: now,
    read: 0,
  }
}

function pagePath(topic: AlertTopic, refId: string): string {
  return topic === 'budget' ? 'budget' : `${topic}/${refId}`
}

function mailAlert(work: Work, { user, alert }: Shared): void {
  const { title, body } = describeAlert(texts, alert, LOCALE)
  const link = `${work.context.publicUrl}/app/${pagePath(alert.topic, alert.refId)}`
  work.mail({ to: user.email, subject: title, text: `${body}\n\n${OPEN_APP} ${link}` })
}

/** Writes a transaction's alerts to the inbox, and returns their pushes for the outbox. */
export async function raiseAlerts(work: Work, raised: RaisedAlert[]): Promise<OutboxRow[]> {
  if (raised.length === 0) return []
  const wanted = await addressed(work, raised)
  await restateAlerts(
    work,
    wanted.filter(({ alert }) => isRestated(alert)),
  )
  const alerts = new Map((await freshAlerts(work, wanted)).map((a) => [toRow(a, work.now), a]))
  const inserted = await insertNotifications(work.db, [...alerts.keys()])
  return inserted.map((row) => {
    const shared = alerts.get(row)
    if (shared?.mail) mailAlert(work, shared)
    work.changed(row.userId, 'notification', row.id)
    return pushDelivery(toNotification(row), work.now)
  })
}
