import { DEFAULT_MIGRATION_TABLE, sql } from 'kysely'
import { insertMany } from '../database/bulk'
import type { Db } from '../database/database'
import { migrate } from '../database/migrate'
import { hasTable } from './has-table'
import { columnList, listTables, type Table } from './list-tables'
import type { SqliteFile } from './sqlite-file'

const BATCH_BYTES = 512 * 1024

function* inBatches(rows: Iterable<never>, { columns }: Table): Generator<never[]> {
  let batch: never[] = []
  let bytes = 0
  for (const row of rows) {
    batch.push(row)
    for (const column of columns) bytes += column.length + String(row[column]).length
    if (bytes < BATCH_BYTES) continue
    yield batch
    batch = []
    bytes = 0
  }
  yield batch
}

async function copyTable(source: SqliteFile, target: Db, table: Table): Promise<void> {
  // The compiler can't know a table that was found at run time.
  const name = table.name as never
  const rows = source.prepare<[], never>(`select ${columnList(table)} from "${name}"`).iterate()
  if (table.holdsFiles) {
    for (const row of rows) await target.insertInto(name).values(row).execute()
  } else {
    for (const batch of inBatches(rows, table)) await insertMany(target, name, batch)
  }
}

async function refuseUnlessEmpty(target: Db, tables: Table[]): Promise<void> {
  for (const { name } of tables) {
    if (!(await hasTable(target, name))) continue
    const { rows } = await sql`select 1 from ${sql.table(name)} limit 1`.execute(target)
    if (rows.length > 0) throw new Error(`The PostgreSQL database is not empty: it holds ${name}`)
  }
}

/** Gives the target the source's schema, then every row or none. */
export async function copyToPostgres(source: SqliteFile, target: Db): Promise<void> {
  const tables = listTables(source)
  const all = sql.join(tables.map(({ name }) => sql.table(name)))
  // A database that is in use is not even migrated.
  await refuseUnlessEmpty(target, tables)
  const version = source.prepare<[], string>(`select max(name) from ${DEFAULT_MIGRATION_TABLE}`)
  await migrate(target, version.pluck().get())

  await target.transaction().execute(async (db) => {
    await sql`set local statement_timeout = 0`.execute(db)
    await sql`lock table ${all}`.execute(db)
    await refuseUnlessEmpty(db, tables)
    for (const table of tables) {
      await copyTable(source, db, table).catch((cause: Error) => {
        throw new Error(`Nothing was copied, as ${table.name} failed: ${cause.message}`, { cause })
      })
    }
    // Without statistics the first queries would be planned for empty tables.
    await sql`analyze ${all}`.execute(db)
  })
}
