import { insertNew } from '../database/bulk'
import type { Db } from '../database/database'
import { isOneOf } from '../database/dialect'
import type { GatewayCardRow, GatewayChargeRow } from '../tables/billing'

export async function insertCard(db: Db, card: GatewayCardRow): Promise<void> {
  await db.insertInto('gatewayCards').values(card).execute()
}

export function findCards(db: Db, ids: string[]): Promise<GatewayCardRow[]> {
  return db
    .selectFrom('gatewayCards')
    .selectAll()
    .where(isOneOf(db, 'id', ids))
    .execute()
}

export async function cancelCards(db: Db, subscriptionCodes: string[], now: number): Promise<void> {
  const query = db.updateTable('gatewayCards').set({ cancelledAt: now })
  await query.where(isOneOf(db, 'subscriptionCode', subscriptionCodes)).execute()
}

/** Returns those whose key was new. */
export function insertNewCharges(db: Db, charges: GatewayChargeRow[]) {
  return insertNew(db, 'gatewayCharges', charges, ['id'])
}

export async function findCharges(db: Db, keys: string[]): Promise<GatewayChargeRow[]> {
  if (keys.length === 0) return []
  return db
    .selectFrom('gatewayCharges')
    .selectAll()
    .where(isOneOf(db, 'key', keys))
    .execute()
}

export function listCharges(db: Db, subscriptionId: string): Promise<GatewayChargeRow[]> {
  const query = db.selectFrom('gatewayCharges').selectAll()
  return query.where('subscriptionId', '=', subscriptionId).orderBy('id').execute()
}
