import type { Db } from '../database/database'
import type { CheckoutRow } from '../tables/billing'

export function findCheckout(
  db: Db,
  by: { id: string; payerUserId: string } | { secretHash: string },
) {
  return db
    .selectFrom('checkouts')
    .selectAll()
    .where((eb) => eb.and(by))
    .executeTakeFirst()
}

export async function insertCheckout(db: Db, checkout: CheckoutRow): Promise<void> {
  await db.insertInto('checkouts').values(checkout).execute()
}

export async function markCompleted(
  db: Db,
  id: string,
  subscriptionId: string,
  completedAt: number,
) {
  await db
    .updateTable('checkouts')
    .set({ subscriptionId, completedAt })
    .where('id', '=', id)
    .execute()
}

export async function deleteCheckoutsOf(db: Db, payerUserId: string, expiredBefore?: number) {
  const query = db.deleteFrom('checkouts').where('payerUserId', '=', payerUserId)
  await (expiredBefore ? query.where('expiresAt', '<', expiredBefore) : query).execute()
}
