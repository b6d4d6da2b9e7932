import type { Db } from '../database/database'
import type { ProviderRow } from '../tables/billing'

export function findProviderOf(db: Db, userId: string): Promise<ProviderRow | undefined> {
  return db.selectFrom('providers').selectAll().where('userId', '=', userId).executeTakeFirst()
}

export function getProvider(db: Db, id: string): Promise<ProviderRow> {
  return db.selectFrom('providers').selectAll().where('id', '=', id).executeTakeFirstOrThrow()
}

/** A user who has a profile keeps its id and its settlement account. */
export function saveProvider(db: Db, provider: ProviderRow): Promise<ProviderRow> {
  const { businessName, payoutCurrency } = provider
  return db
    .insertInto('providers')
    .values(provider)
    .onConflict((conflict) =>
      conflict.column('userId').doUpdateSet({ businessName, payoutCurrency }),
    )
    .returningAll()
    .executeTakeFirstOrThrow()
}

export async function updateProvider(db: Db, id: string, fields: Partial<ProviderRow>) {
  await db.updateTable('providers').set(fields).where('id', '=', id).execute()
}
