import { sql } from 'kysely'
import type { Db } from '../database/database'

/** Looks only where unqualified names resolve. Kysely's own list spans every schema. */
export async function hasTable(postgres: Db, name: string): Promise<boolean> {
  const query = sql`select 1 where to_regclass(quote_ident(${name})) is not null`
  return (await query.execute(postgres)).rows.length > 0
}
