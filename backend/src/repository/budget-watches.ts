import { sql } from 'kysely'
import { insertMany } from './database/bulk'
import type { Db } from './database/database'
import { isOneOf, rowClaim, rowLock } from './database/dialect'
import { prepared } from './database/prepared'
import type { BudgetWatchRow } from './tables/budgets'

export async function insertWatch(db: Db, userId: string): Promise<void> {
  await db
    .insertInto('budgetWatches')
    .values({ userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute()
}

// Every save comes through here, with one user.
const wakeOne = prepared((db, userId: string, wakeAt: string) =>
  db
    .updateTable('budgetWatches')
    .set({ wakeAt: sql`${wakeAt}` })
    .where('userId', '=', userId),
)

/** Users with no budget have no row. The rows are locked in order, so writers cannot deadlock. */
export async function wakeWatches(db: Db, userIds: string[], wakeAt: number): Promise<void> {
  const [first] = userIds
  if (first && userIds.length === 1) return void (await wakeOne(db, first, `${wakeAt}`))
  const watched = db
    .selectFrom('budgetWatches')
    .select('userId')
    .where(isOneOf(db, 'userId', userIds))
    .orderBy('userId')
    .modifyEnd(rowLock(db, 'budgetWatches'))
  await db.updateTable('budgetWatches').set({ wakeAt }).where('userId', 'in', watched).execute()
}

export function claimWokenWatches(db: Db, now: number, limit: number) {
  return db
    .selectFrom('budgetWatches')
    .innerJoin('users', 'users.id', 'budgetWatches.userId')
    .select(['users.id', 'timeZone', 'heldMonth'])
    .where('wakeAt', '<=', now)
    .orderBy('wakeAt')
    .limit(limit)
    .modifyEnd(rowClaim(db, 'budgetWatches'))
    .execute()
}

export async function updateWatches(db: Db, rows: BudgetWatchRow[]): Promise<void> {
  const replace = sql`on conflict ("userId") do update
    set "wakeAt" = excluded."wakeAt", "heldMonth" = excluded."heldMonth"`
  await insertMany(db, 'budgetWatches', rows, replace)
}
