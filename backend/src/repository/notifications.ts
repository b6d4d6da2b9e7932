import type { Notification } from '@dueday/api'
import { insertNew, updateMany } from './database/bulk'
import type { Db } from './database/database'
import { isOneOf } from './database/dialect'
import type { NotificationRow } from './tables/alerts'

interface Occasion {
  userId: string
  key: string
}

function among<Column extends string>(db: Db, rows: Record<Column, string>[], column: Column) {
  return isOneOf(db, column, [...new Set(rows.map((row) => row[column]))])
}

export function toNotification(row: NotificationRow): Notification {
  return {
    id: row.id,
    userId: row.userId,
    type: row.type,
    topic: row.topic,
    refId: row.refId,
    keys: JSON.parse(row.keys),
    message: row.message,
    params: JSON.parse(row.params),
    sentAt: new Date(row.sentAt).toISOString(),
    read: row.read === 1,
  }
}

/** Returns the occasions that had not been alerted before. */
export function insertOccasions(db: Db, occasions: Occasion[]) {
  return insertNew(db, 'alertedOccasions', occasions, ['userId', 'key'])
}

/** Returns the rows whose slot was still free that day. */
export function insertNotifications(db: Db, rows: NotificationRow[]) {
  return insertNew(db, 'notifications', rows, ['id'])
}

type Slot = Pick<NotificationRow, 'userId' | 'day' | 'slot'>

/** It may return a few too many, from other pairings of these users, days and slots. */
export function findInSlots(db: Db, slots: Slot[]) {
  return db
    .selectFrom('notifications')
    .select(['id', 'userId', 'day', 'slot'])
    .where(among(db, slots, 'userId'))
    .where(among(db, slots, 'day'))
    .where(among(db, slots, 'slot'))
    .execute()
}

export function rewordNotifications(
  db: Db,
  rows: Pick<NotificationRow, 'id' | 'message' | 'params' | 'read'>[],
) {
  return updateMany(db, 'notifications', rows)
}

/** It may return a few too many, from other pairings of these users and keys. */
export function findOccasions(db: Db, occasions: Occasion[]) {
  return db
    .selectFrom('alertedOccasions')
    .select(['userId', 'key'])
    .where(among(db, occasions, 'userId'))
    .where(among(db, occasions, 'key'))
    .execute()
}

export async function findNotifications(db: Db, userId: string, ids: readonly string[]) {
  const rows = await db
    .selectFrom('notifications')
    .selectAll()
    .where(isOneOf(db, 'id', ids))
    .execute()
  return rows.filter((row) => row.userId === userId).map(toNotification)
}

/** Newest first. Ids rise with time, so they order the alerts of one day. */
export function listNotifications(db: Db, userId: string, before: string[], limit: number) {
  const [day = '9999', id = ''] = before
  return db
    .selectFrom('notifications')
    .selectAll()
    .where('userId', '=', userId)
    .where('day', '<=', day)
    .where((row) => row.or([row('day', '<', day), row('id', '<', id)]))
    .orderBy('day', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute()
}

export async function setRead(db: Db, ids: readonly string[]): Promise<void> {
  await db
    .updateTable('notifications')
    .set({ read: 1 })
    .where(isOneOf(db, 'id', ids))
    .execute()
}
