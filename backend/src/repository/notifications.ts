import type { Notification } from '@dueday/api'
import { sql } from 'kysely'
import { insertMany } from './database/bulk'
import type { Db } from './database/database'
import { isOneOf } from './database/dialect'
import type { NotificationRow } from './tables/alerts'

interface Occasion {
  userId: string
  key: string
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
  const ending = sql`on conflict do nothing returning "userId", key`
  return insertMany<'alertedOccasions', Occasion>(db, 'alertedOccasions', occasions, ending)
}

/** Returns the rows whose slot was still free that day. */
export async function insertNotifications(db: Db, rows: NotificationRow[]) {
  const ending = sql`on conflict ("userId", day, slot) do nothing returning id`
  const inserted = new Set(
    (await insertMany(db, 'notifications', rows, ending)).map(({ id }) => id),
  )
  return rows.filter(({ id }) => inserted.has(id))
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
