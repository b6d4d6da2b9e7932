import { DEFAULT_MIGRATION_TABLE, sql } from 'kysely'
import { insertMany } from '../database/bulk'
import type { Db } from '../database/database'
import { migrate } from '../database/migrate'
import { hasTable } from './has-table'
import { columnList, listTables, type Table } from './list-tables'
import type { SqliteFile } from './sqlite-file'

type Row = Record<string, string | number | Buffer | null>

const BATCH_BYTES = 1024 * 1024

function* readBatches(source: SqliteFile, table: Table): Generator<Row[]> {
  const query = source.prepare<[], Row>(`select ${columnList(table)} from "${table.name}"`)
  let batch: Row[] = []
  let bytes = 0
  for (const row of query.iterate()) {
    // Rows travel as JSON, in which PostgreSQL reads bytes as hex.
    for (const column of table.fileColumns) {
      const file = row[column]
      if (file instanceof Buffer) row[column] = `\\x${file.toString('hex')}`
    }
    batch.push(row)
    for (const column of table.columns) bytes += column.length + String(row[column]).length
    if (bytes < BATCH_BYTES) continue
    yield batch
    batch = []
    bytes = 0
  }
  yield batch
}

async function refuseUnlessEmpty(target: Db, tables: Table[]): Promise<void> {
  for (const { name } of tables) {
    if (!(await hasTable(target, name))) continue
    const { rows } = await sql`select 1 from ${sql.table(name)} limit 1`.execute(target)
    if (rows.length > 0) throw new Error(`The PostgreSQL database is not empty: it holds ${name}`)
  }
}

/** Gives the target the source's schema, then every row or none. Returns their number. */
export async function copyToPostgres(source: SqliteFile, target: Db): Promise<number> {
  const tables = listTables(source)
  const all = sql.join(tables.map(({ name }) => sql.table(name)))
  // A database that is in use is not even migrated.
  await refuseUnlessEmpty(target, tables)
  const version = source.prepare<[], string>(`select max(name) from ${DEFAULT_MIGRATION_TABLE}`)
  await migrate(target, version.pluck().get())

  return target.transaction().execute(async (db) => {
    await sql`set local statement_timeout = 0`.execute(db)
    await sql`lock table ${all}`.execute(db)
    await refuseUnlessEmpty(db, tables)
    let count = 0
    for (const table of tables) {
      for (const batch of readBatches(source, table)) {
        await insertMany(db, table.name as never, batch as never[]).catch((cause: Error) => {
          throw new Error(`Nothing was copied, as ${table.name} failed: ${cause.message}`, {
            cause,
          })
        })
        count += batch.length
      }
    }
    // Without statistics the first queries would be planned for empty tables.
    await sql`analyze ${all}`.execute(db)
    return count
  })
}
