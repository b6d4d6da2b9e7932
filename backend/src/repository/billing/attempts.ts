import { insertMany, updateMany } from '../database/bulk'
import type { Db } from '../database/database'
import { isOneOf } from '../database/dialect'
import type { AttemptRow } from '../tables/billing'

export const insertAttempts = (db: Db, rows: AttemptRow[]) => insertMany(db, 'chargeAttempts', rows)

export type AttemptAnswer = Pick<AttemptRow, 'id' | 'result' | 'failureReason' | 'externalRef'>

export const updateAttempts = (db: Db, rows: AttemptAnswer[]) =>
  updateMany(db, 'chargeAttempts', rows)

export async function findAttempts(db: Db, ids: string[]): Promise<AttemptRow[]> {
  if (ids.length === 0) return []
  return db
    .selectFrom('chargeAttempts')
    .selectAll()
    .where(isOneOf(db, 'id', ids))
    .execute()
}

export function listAttempts(db: Db, subscriptionId: string): Promise<AttemptRow[]> {
  const query = db.selectFrom('chargeAttempts').selectAll()
  return query.where('subscriptionId', '=', subscriptionId).orderBy('number').execute()
}
