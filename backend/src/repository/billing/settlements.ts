import { insertMany } from '../database/bulk'
import type { Db } from '../database/database'
import type { SettlementRow } from '../tables/billing'

export const insertSettlements = (db: Db, rows: SettlementRow[]) =>
  insertMany(db, 'settlements', rows)

/** Newest first. */
export function listSettlements(db: Db, providerId: string, limit: number, before?: string) {
  const query = db.selectFrom('settlements').selectAll().where('providerId', '=', providerId)
  return (before ? query.where('id', '<', before) : query)
    .orderBy('id', 'desc')
    .limit(limit)
    .execute()
}
