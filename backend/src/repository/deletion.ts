import type { RecordKind } from '@dueday/api'
import { sql } from 'kysely'
import type { Db } from './database/database'
import { isOneOf } from './database/dialect'
import type { UserRow } from './tables/accounts'

const BY_USER_ID = ['notifications', 'alertedOccasions', 'appliedEdits', 'changes'] as const

export async function deleteContentOf(db: Db, { id, email }: UserRow): Promise<void> {
  await db.deleteFrom('expenses').where('ownerId', '=', id).execute()
  for (const table of BY_USER_ID) await db.deleteFrom(table).where('userId', '=', id).execute()
  await db.deleteFrom('outbox').where('recipient', 'in', [id, email]).execute()
}

/** The rows stay, with no user, so that a phone is told to wipe itself however late it calls. */
export async function orphanSessionsOf(db: Db, userId: string): Promise<void> {
  await db.updateTable('sessions').set({ userId: null }).where('userId', '=', userId).execute()
}

/** Every record of a kind that the user's phones were ever sent, deleted ones included. */
export async function listSyncedIds(db: Db, userId: string, kind: RecordKind): Promise<string[]> {
  const rows = await db
    .selectFrom('changes')
    .select('recordId')
    .where('userId', '=', userId)
    .where('kind', '=', kind)
    .execute()
  return rows.map(({ recordId }) => recordId)
}

const selectAlerts = (db: Db, refIds: readonly string[]) =>
  db
    .selectFrom('notifications')
    .select(['id', 'userId', 'refId', 'params'])
    .where(isOneOf(db, 'refId', refIds))

export function findAlertsIn(db: Db, userIds: readonly string[], refIds: readonly string[]) {
  return selectAlerts(db, refIds)
    .where(isOneOf(db, 'userId', userIds))
    .execute()
}

/** From everybody's inbox. The topic is a literal, or the index on it would not be used. */
export function findSplitAlerts(db: Db, splitIds: readonly string[]) {
  return selectAlerts(db, splitIds).where('topic', '=', sql.lit('split')).execute()
}

export async function deleteAlerts(db: Db, ids: readonly string[]): Promise<void> {
  await db
    .deleteFrom('notifications')
    .where(isOneOf(db, 'id', ids))
    .execute()
}

/** Foreign keys take whatever still hangs on each account. Returns how many went. */
export async function purgeUsers(db: Db, requestedBy: number, limit: number): Promise<number> {
  const due = db
    .selectFrom('users')
    .select('id')
    .where('deletionRequestedAt', '<=', requestedBy)
    .orderBy('deletionRequestedAt')
    .limit(limit)
  const { numDeletedRows } = await db.deleteFrom('users').where('id', 'in', due).executeTakeFirst()
  return Number(numDeletedRows)
}
