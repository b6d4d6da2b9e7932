import { sql, type Insertable, type RawBuilder, type Selectable, type Updateable } from 'kysely'
import type { Tables } from '../tables'
import type { Db } from './database'
import { selectGiven } from './dialect'

/**
 * One statement for any number of rows, which all have the same columns. `ending` may hold
 * `on conflict` and `returning` clauses.
 */
export async function insertMany<
  Table extends keyof Tables,
  Returned = Partial<Selectable<Tables[Table]>>,
>(
  db: Db,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
  ending: RawBuilder<unknown> = sql``,
): Promise<Returned[]> {
  if (!rows[0]) return []
  const columns = Object.keys(rows[0])
  const names = sql.raw(columns.map((column) => `"${column}"`).join())
  const given = selectGiven(db, table, columns, rows)
  const query = sql<Returned>`insert into ${sql.table(table)} (${names}) ${given} ${ending}`
  return (await query.execute(db)).rows
}

/** Sets the other columns of each row, found by its `id`, in one statement. */
export async function updateMany<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: readonly (Updateable<Tables[Table]> & { id: string })[],
): Promise<void> {
  if (!rows[0]) return
  const columns = Object.keys(rows[0])
  const changed = columns.filter((column) => column !== 'id')
  const assignments = sql.raw(changed.map((column) => `"${column}" = given."${column}"`).join())
  await sql`
    update ${sql.table(table)} set ${assignments}
    from (${selectGiven(db, table, columns, rows)}) as given
    where ${sql.table(table)}.id = given.id
  `.execute(db)
}
