import type { Db } from '../database/database'
import { rowLock, rowShare } from '../database/dialect'
import type { PlanRow } from '../tables/billing'

const selectPlans = (db: Db) => db.selectFrom('plans').selectAll()

export function findPlan(db: Db, id: string): Promise<PlanRow | undefined> {
  return selectPlans(db).where('id', '=', id).executeTakeFirst()
}

export function lockPlan(db: Db, id: string): Promise<PlanRow | undefined> {
  return selectPlans(db).where('id', '=', id).modifyEnd(rowLock(db, 'plans')).executeTakeFirst()
}

/** Keeps edits out until the commit, so no price changes under a payer. Other payers may pass. */
export function holdPlan(db: Db, id: string): Promise<PlanRow | undefined> {
  return selectPlans(db).where('id', '=', id).modifyEnd(rowShare(db, 'plans')).executeTakeFirst()
}

/** Newest first. */
export function listPlans(db: Db, providerId: string, limit: number, before?: string) {
  const query = selectPlans(db).where('providerId', '=', providerId)
  return (before ? query.where('position', '<', before) : query)
    .orderBy('position', 'desc')
    .limit(limit)
    .execute()
}

export async function countPlans(db: Db, providerId: string): Promise<number> {
  const query = db.selectFrom('plans').select(({ fn }) => fn.countAll<number>().as('count'))
  return (await query.where('providerId', '=', providerId).executeTakeFirstOrThrow()).count
}

/** A plan whose id is taken is left as it is. */
export async function insertPlan(db: Db, plan: PlanRow): Promise<void> {
  const insert = db.insertInto('plans').values(plan)
  await insert.onConflict((conflict) => conflict.column('id').doNothing()).execute()
}

export async function updatePlan(db: Db, { id, ...plan }: PlanRow): Promise<void> {
  await db.updateTable('plans').set(plan).where('id', '=', id).execute()
}

export async function updatePlansOf(db: Db, providerId: string, fields: Partial<PlanRow>) {
  await db.updateTable('plans').set(fields).where('providerId', '=', providerId).execute()
}
