import { sql } from 'kysely'
import { insertMany } from '../database/bulk'
import type { Db } from '../database/database'
import { isOneOf } from '../database/dialect'
import type { TotalRow } from '../tables/billing'

/** Adds each row to its sum in one lane, and returns that lane's sums. */
export function addToTotals(db: Db, rows: TotalRow[], lane: number): Promise<TotalRow[]> {
  const add = sql`on conflict ("providerId", figure, bucket, lane)
    do update set total = "providerTotals".total + excluded.total 
    returning "providerId", figure, bucket, total`
  return insertMany<'providerTotals', TotalRow>(
    db,
    'providerTotals',
    rows.map((row) => ({ ...row, lane })),
    add,
  )
}

/** Of every bucket, unless some are named. */
export function listTotals(
  db: Db,
  providerId: string,
  figures: string[],
  buckets?: string[],
): Promise<TotalRow[]> {
  const query = db
    .selectFrom('providerTotals')
    .select(({ fn }) => ['providerId', 'figure', 'bucket', fn.sum<number>('total').as('total')])
    .where('providerId', '=', providerId)
    .where(isOneOf(db, 'figure', figures))
    .groupBy(['providerId', 'figure', 'bucket'])
  return (buckets ? query.where(isOneOf(db, 'bucket', buckets)) : query).execute()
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
