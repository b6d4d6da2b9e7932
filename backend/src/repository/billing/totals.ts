import { sql } from 'kysely'
import { insertMany } from '../database/bulk'
import type { Db } from '../database/database'
import type { TotalRow } from '../tables/billing'

/** Adds each row to its sum in one lane, and returns that lane's sums. */
export function addToTotals(db: Db, rows: TotalRow[], lane: number): Promise<TotalRow[]> {
  const add = sql`on conflict ("providerId", figure, bucket, lane)
    do update set total = "providerTotals".total + excluded.total returning *`
  return insertMany<'providerTotals', TotalRow>(
    db,
    'providerTotals',
    rows.map((row) => ({ ...row, lane })),
    add,
  )
}

export function listTotals(db: Db, providerId: string, figures: string[]): Promise<TotalRow[]> {
  return db
    .selectFrom('providerTotals')
    .select(({ fn }) => ['providerId', 'figure', 'bucket', fn.sum<number>('total').as('total')])
    .where('providerId', '=', providerId)
    .where('figure', 'in', figures)
    .groupBy(['providerId', 'figure', 'bucket'])
    .execute()
}

export async function deleteTotals(
  db: Db,
  matching: Pick<TotalRow, 'providerId'> | Omit<TotalRow, 'total'>,
): Promise<void> {
  await db
    .deleteFrom('providerTotals')
    .where((eb) => eb.and(matching))
    .execute()
}
