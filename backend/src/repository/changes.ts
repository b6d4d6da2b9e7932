import { sql } from 'kysely'
import { insertMany } from './database/bulk'
import type { Db } from './database/database'
import { isPostgres } from './database/dialect'
import { prepared } from './database/prepared'
import type { ChangeRow } from './tables/expenses'

export type Change = Omit<ChangeRow, 'counter'>

const RAISE = sql`on conflict ("userId")
  do update set counter = "changeCounters".counter + excluded.counter returning "userId", counter`
const KEEP_LATEST = sql`on conflict ("userId", kind, "recordId")
  do update set counter = excluded.counter`

// Every save ends here, and its cost is mostly that of its trips to the database.
const recordInOneTrip = prepared(
  (_db, rows: string) => sql`
    with given as (select * from json_populate_recordset(null::changes, ${rows})),
    raised as (
      insert into "changeCounters" ("userId", counter)
      select "userId", count(*) from given group by "userId" order by "userId" ${RAISE}
    )
    insert into changes ("userId", kind, "recordId", counter)
    select "userId", kind, "recordId", raised.counter - given.counter
    from given join raised using ("userId") ${KEEP_LATEST}`,
)

/**
 * Numbers the changes from their users' counters. A counter's row stays locked until the commit, so
 * one user's changes become visible in order and a cursor cannot pass one that commits late. This
 * is a transaction's last write, and takes the locks in order, so it cannot deadlock.
 */
export async function recordChanges(db: Db, changes: Change[]): Promise<void> {
  if (changes.length === 0) return
  const counts = new Map<string, number>()
  // Until the counters are known, each row holds how far it stands behind its user's.
  const rows = [...changes].reverse().map(({ userId, kind, recordId }) => {
    const counter = counts.get(userId) ?? 0
    counts.set(userId, counter + 1)
    return { userId, kind, recordId, counter }
  })
  if (isPostgres(db)) return void (await recordInOneTrip(db, JSON.stringify(rows)))

  const raises = Array.from(counts, ([userId, counter]) => ({ userId, counter }))
  const raised = await insertMany(db, 'changeCounters', raises, RAISE)
  const counters = new Map(raised.map(({ userId, counter }) => [userId, counter]))
  for (const row of rows) row.counter = (counters.get(row.userId) ?? 0) - row.counter
  await insertMany(db, 'changes', rows, KEEP_LATEST)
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
