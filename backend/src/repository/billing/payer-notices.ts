import { sql, type Expression } from 'kysely'
import type { Db } from '../database/database'
import { rowClaim, rowLock } from '../database/dialect'
import type { PayerNoticeRow } from '../tables/billing'

const selectSubscriptionsOf = (db: Db, providerId: string) =>
  db
    .selectFrom('subscriptions')
    .select('subscriptions.id')
    .where('subscriptions.providerId', '=', providerId)

// Updating a notice that waits already locks it, so it is not given before this commit.
async function insertNotices(db: Db, notices: Expression<PayerNoticeRow>): Promise<void> {
  await db
    .insertInto('payerNotices')
    .columns(['id', 'endedPlanName'])
    .expression(notices)
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(({ ref }) => ({
        endedPlanName: ref('excluded.endedPlanName'),
      })),
    )
    .execute()
}

export function insertRenamingNotices(db: Db, providerId: string, planId?: string) {
  const all = selectSubscriptionsOf(db, providerId).select(sql<null>`null`.as('endedPlanName'))
  return insertNotices(db, planId ? all.where('planId', '=', planId) : all)
}

/** Locks every subscription of the provider, so that those it finds live stay so until the commit. */
export function insertClosingNotices(db: Db, providerId: string) {
  const nameIfLive = sql<string | null>`case when "endedAt" is null then plans.name end`
  const notices = selectSubscriptionsOf(db, providerId)
    .innerJoin('plans', 'plans.id', 'subscriptions.planId')
    .select(nameIfLive.as('endedPlanName'))
    .orderBy('subscriptions.id')
    .modifyEnd(rowLock(db, 'subscriptions'))
  return insertNotices(db, notices)
}

export async function hasNotices(db: Db): Promise<boolean> {
  return (await db.selectFrom('payerNotices').select('id').limit(1).execute()).length > 0
}

/** Removes and returns some that no other worker holds. */
export function takeNotices(db: Db, limit: number): Promise<PayerNoticeRow[]> {
  const first = db.selectFrom('payerNotices').select('id').orderBy('id').limit(limit)
  return db
    .deleteFrom('payerNotices')
    .where('id', 'in', first.modifyEnd(rowClaim(db, 'payerNotices')))
    .returningAll()
    .execute()
}
