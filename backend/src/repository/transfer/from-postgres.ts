import { DEFAULT_MIGRATION_TABLE, sql } from 'kysely'
import type { Db } from '../database/database'
import { schemaVersion } from '../database/migrate'
import { hasTable } from './has-table'
import { columnList, listTables, type Table } from './list-tables'
import { migrateFile, withSoleAccess, type SqliteFile } from './sqlite-file'

const BATCH_ROWS = 200

async function copyTable(source: Db, target: SqliteFile, table: Table): Promise<void> {
  const { name, columns, holdsFiles } = table
  const values = columns.map((column) => `@${column}`).join()
  const insert = target.prepare(`insert into "${name}" (${columnList(table)}) values (${values})`)
  const cursor = sql.id(`all ${name}`)
  const fetch = sql`fetch ${sql.lit(holdsFiles ? 1 : BATCH_ROWS)} from ${cursor}`

  await sql`
    declare ${cursor} cursor for select ${sql.raw(columnList(table))} from ${sql.table(name)}
  `.execute(source)
  for (;;) {
    const { rows } = await fetch.execute(source)
    if (rows.length === 0) return
    for (const row of rows) insert.run(row)
  }
}

/** Writes what PostgreSQL holds at one instant into an empty SQLite file. Writers are not held up. */
export async function snapshotPostgres(source: Db, file: string): Promise<void> {
  if (!(await hasTable(source, 'expenses'))) throw new Error('PostgreSQL holds no Dueday database')
  const snapshot = source.transaction().setIsolationLevel('repeatable read')
  return snapshot.execute(async (db) => {
    await sql`set local statement_timeout = 0`.execute(db)
    // PostgreSQL hears nothing while a large file is flushed.
    await sql`set local idle_in_transaction_session_timeout = 0`.execute(db)
    // A migration that committed meanwhile could make a table look empty.
    await sql`lock table ${sql.table(DEFAULT_MIGRATION_TABLE)} in share mode`.execute(db)
    // The source's own schema, so that a newly installed release can back up before it migrates.
    await migrateFile(file, await schemaVersion(db))
    await withSoleAccess(file, async (target) => {
      target.exec('pragma journal_mode = delete; begin')
      for (const table of listTables(target)) await copyTable(db, target, table)
      target.exec('commit')
    })
  })
}
