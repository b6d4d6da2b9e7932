import { sql } from 'kysely'
import type { Tables } from '../tables'
import type { Db } from './database'

/** The smallest value of an indexed "next at" column, or null if no row has one. */
export async function earliest<Table extends keyof Tables>(
  db: Db,
  table: Table,
  column: keyof Tables[Table] & string,
): Promise<number | null> {
  const at = sql.ref(column)
  const query = sql<{ at: number | null }>`
    select min(${at}) as at from ${sql.table(table)} where ${at} is not null
  `
  return (await query.execute(db)).rows[0]?.at ?? null
}
