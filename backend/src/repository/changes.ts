import { sql } from 'kysely'
import { insertMany } from './database/bulk'
import type { Db } from './database/database'
import type { ChangeRow } from './tables/expenses'

export type Change = Omit<ChangeRow, 'counter'>

/**
 * Numbers the changes from their users' counters. A counter's row stays locked until the commit, so
 * one user's changes become visible in order and a cursor cannot pass one that commits late. This
 * is a transaction's last write, and takes the locks in order, so it cannot deadlock.
 */
export async function recordChanges(db: Db, changes: Change[]): Promise<void> {
  const counts = new Map<string, number>()
  for (const { userId } of changes) counts.set(userId, (counts.get(userId) ?? 0) + 1)

  const raised = await insertMany<'changeCounters', { userId: string; counter: number }>(
    db,
    'changeCounters',
    [...counts.keys()].sort().map((userId) => ({ userId, counter: counts.get(userId) ?? 0 })),
    sql`on conflict ("userId") do update set counter = "changeCounters".counter + excluded.counter
        returning "userId", counter`,
  )
  const counters = new Map(raised.map(({ userId, counter }) => [userId, counter]))
  const rows = changes.map(({ userId, kind, recordId }) => {
    const left = (counts.get(userId) ?? 0) - 1
    counts.set(userId, left)
    return { userId, kind, recordId, counter: (counters.get(userId) ?? 0) - left }
  })
  const keepLatest = sql`on conflict ("userId", kind, "recordId") do update set counter = excluded.counter`
  await insertMany(db, 'changes', rows, keepLatest)
}

export function listChanges(db: Db, userId: string, after: number, limit: number) {
  return db
    .selectFrom('changes')
    .select(['kind', 'recordId', 'counter'])
    .where('userId', '=', userId)
    .where('counter', '>', after)
    .orderBy('counter')
    .limit(limit)
    .execute()
}

export async function findCounter(db: Db, userId: string): Promise<number> {
  const row = await db
    .selectFrom('changeCounters')
    .select('counter')
    .where('userId', '=', userId)
    .executeTakeFirst()
  return row?.counter ?? 0
}
