import type { CalendarDate } from '@dueday/dates'
import type { Db } from './database/database'
import { isOneOf, rowClaim, rowLock } from './database/dialect'
import type { BudgetWatchRow } from './tables/budgets'

export async function insertWatch(db: Db, userId: string): Promise<void> {
  await db
    .insertInto('budgetWatches')
    .values({ userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute()
}

/** Users with no budget have no row. The rows are locked in order, so writers cannot deadlock. */
export async function wakeWatches(db: Db, userIds: string[], wakeAt: number): Promise<void> {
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

export async function updateWatch(db: Db, { userId, ...next }: BudgetWatchRow): Promise<void> {
  await db.updateTable('budgetWatches').set(next).where('userId', '=', userId).execute()
}

/** Which of the keys have been alerted, and the slots that the day's budget alerts have taken. */
export async function findAlerted(db: Db, userId: string, keys: string[], day: CalendarDate) {
  const occasions = await db
    .selectFrom('alertedOccasions')
    .select('key')
    .where('userId', '=', userId)
    .where('key', 'in', keys)
    .execute()
  const sent = await db
    .selectFrom('notifications')
    .select('slot')
    .where('userId', '=', userId)
    .where('day', '=', day)
    .where('type', '=', 'over_budget')
    .execute()
  return {
    keys: new Set(occasions.map(({ key }) => key)),
    slots: new Set(sent.map(({ slot }) => slot)),
  }
}
