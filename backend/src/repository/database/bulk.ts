import {
  CompiledQuery,
  sql,
  type Insertable,
  type RawBuilder,
  type Selectable,
  type Updateable,
} from 'kysely'
import type { Tables } from '../tables'
import type { Db } from './database'
import { isPostgres } from './dialect'
import { EachOf } from './sqlite-statements'

const quoted = (names: string[]) => names.map((name) => `"${name}"`).join()

// PostgreSQL is quickest with one statement for all rows, and SQLite with one for each.
const fromJson = (table: string) => `json_populate_recordset(null::"${table}", $1) as given`

async function runFor<Returned>(db: Db, text: string, columns: string[], rows: readonly object[]) {
  const valuesOf = (row: object) => columns.map((column) => Reflect.get(row, column))
  const given = isPostgres(db) ? JSON.stringify(rows) : new EachOf(rows.map(valuesOf))
  const run = (on: Db) => on.executeQuery<Returned>(CompiledQuery.raw(text, [given]))
  return (await (db.isTransaction ? run(db) : db.transaction().execute(run))).rows
}

/**
 * Inserts any number of rows, which all have the same columns. `ending` may hold
 * `on conflict` and `returning` clauses, and never a value.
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
  const source = isPostgres(db)
    ? `select ${quoted(columns)} from ${fromJson(table)}`
    : `values (${columns.map(() => '?').join()})`
  const text = `insert into "${table}" (${quoted(columns)}) ${source} ${ending.compile(db).sql}`
  return runFor(db, text, columns, rows)
}

/** Sets the other columns of each row, found by its `id`. */
export async function updateMany<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: readonly (Updateable<Tables[Table]> & { id: string })[],
): Promise<void> {
  if (!rows[0]) return
  const changed = Object.keys(rows[0]).filter((column) => column !== 'id')
  const set = (value: (column: string) => string) =>
    `update "${table}" set ${changed.map((column) => `"${column}" = ${value(column)}`).join()}`
  const text = isPostgres(db)
    ? `${set((column) => `given."${column}"`)} from ${fromJson(table)} where "${table}".id = given.id`
    : `${set(() => '?')} where id = ?`
  await runFor(db, text, [...changed, 'id'], rows)
}
