import { sql } from 'kysely'
import { insertMany } from './database/bulk'
import type { Db } from './database/database'
import { isOneOf, rowClaim } from './database/dialect'
import type { SplitUserRow } from './tables/splits'

export function findSplitUsers(
  db: Db,
  by: 'splitId' | 'userId',
  id: string,
): Promise<SplitUserRow[]> {
  return db.selectFrom('splitUsers').selectAll().where(by, '=', id).execute()
}

export async function upsertSplitUsers(db: Db, rows: SplitUserRow[]): Promise<void> {
  const replace = sql`on conflict ("splitId", "userId") do update
    set "remindFrom" = excluded."remindFrom", "wakeAt" = excluded."wakeAt"`
  await insertMany(db, 'splitUsers', rows, replace)
}

export async function deleteSplitUsers(db: Db, splitId: string, userIds: string[]): Promise<void> {
  if (userIds.length === 0) return
  await db
    .deleteFrom('splitUsers')
    .where('splitId', '=', splitId)
    .where(isOneOf(db, 'userId', userIds))
    .execute()
}

/** Takes the members whose `wakeAt` has come, with their reminder settings. */
export function claimWokenMembers(db: Db, now: number, limit: number) {
  return db
    .selectFrom('splitUsers')
    .innerJoin('users', 'users.id', 'splitUsers.userId')
    .select(['splitId', 'userId', 'remindFrom', 'timeZone', 'reminderHour'])
    .where('wakeAt', '<=', now)
    .orderBy('wakeAt')
    .limit(limit)
    .modifyEnd(rowClaim(db, 'splitUsers'))
    .execute()
}
