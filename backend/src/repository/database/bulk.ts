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
import { PLAN_ONCE } from './prepared'
import { EachOf } from './sqlite-statements'

const quoted = (names: string[]) => names.map((name) => `"${name}"`).join()

// PostgreSQL is quickest with one statement for all rows, and SQLite with one for each.
const fromJson = (table: string) => `json_populate_recordset(null::"${table}", $1) as given`

const insertInto = (table: string, columns: string[]) =>
  `${PLAN_ONCE}insert into "${table}" (${quoted(columns)})`

const placeholders = (columns: string[]) => `values (${columns.map(() => '?')})`

function valueLists(columns: string[], rows: readonly object[]) {
  return rows.map((row) => columns.map((column) => Reflect.get(row, column)))
}

async function runWith<Returned>(db: Db, text: string, given: unknown) {
  const run = (on: Db) => on.executeQuery<Returned>(CompiledQuery.raw(text, [given]))
  return (await (db.isTransaction ? run(db) : db.transaction().execute(run))).rows
}

/**
 * Inserts any number of rows, which all have the same columns. `ending` may hold
 * `on conflict` and `returning` clauses, but no value, and no `returning *`, which a migration would
 * change under PostgreSQL's kept plan.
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
  const end = ending.compile(db).sql
  const insert = (source: string, given: unknown) =>
    runWith<Returned>(db, `${insertInto(table, columns)} ${source} ${end}`, given)
  if (isPostgres(db)) {
    return insert(`select ${quoted(columns)} from ${fromJson(table)}`, JSON.stringify(rows))
  }
  const lists = valueLists(columns, rows)
  if (!/\breturning\b/i.test(end)) {
    return insert(placeholders(columns), new EachOf(lists))
  }
  // Each run of a statement with `returning` sets up a temporary table, which costs ten inserts.
  const values = columns.map((_, index) => `value->>${index}`)
  return insert(`select ${values} from json_each(?) where true`, JSON.stringify(lists))
}

/** Inserts the rows that no unique index refuses, and returns them. `identity` tells rows apart. */
export async function insertNew<Table extends keyof Tables, Row extends Insertable<Tables[Table]>>(
  db: Db,
  table: Table,
  rows: readonly Row[],
  identity: (keyof Row & string)[],
): Promise<Row[]> {
  if (!rows[0]) return []
  if (isPostgres(db)) {
    const ending = sql.raw(`on conflict do nothing returning ${quoted(identity)}`)
    const nameOf = (row: Row) => identity.map((column) => row[column]).join()
    const added = new Set((await insertMany<Table, Row>(db, table, rows, ending)).map(nameOf))
    return rows.filter((row) => added.delete(nameOf(row)))
  }
  const columns = Object.keys(rows[0])
  const each = new EachOf(valueLists(columns, rows))
  const text = `${insertInto(table, columns)} ${placeholders(columns)} on conflict do nothing`
  await runWith(db, text, each)
  return rows.filter((_, index) => each.changes[index])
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
  if (isPostgres(db)) {
    const source = `from ${fromJson(table)} where "${table}".id = given.id`
    await runWith(db, `${set((column) => `given."${column}"`)} ${source}`, JSON.stringify(rows))
  } else {
    const lists = valueLists([...changed, 'id'], rows)
    await runWith(db, `${set(() => '?')} where id = ?`, new EachOf(lists))
  }
}
