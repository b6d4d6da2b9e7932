import { DEFAULT_MIGRATION_TABLE, Migrator, sql } from 'kysely'
import { migrations } from '../migrations'
import type { Db } from './database'

/** The name of the last migration that has run, if any has. */
export async function schemaVersion(db: Db): Promise<string | undefined> {
  const { rows } = await sql<{ name: string }>`
    select name from ${sql.table(DEFAULT_MIGRATION_TABLE)} order by name desc limit 1
  `.execute(db)
  return rows[0]?.name
}

function refuseNewer(version: string | undefined): void {
  if (version === undefined || version in migrations) return
  throw new Error(`A newer Dueday wrote this database (${version}). Install that version`)
}

/** Safe to run from several processes at once: they take turns. `upTo` stops at an older schema. */
export async function migrate(db: Db, upTo?: string): Promise<void> {
  refuseNewer(upTo)
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } })
  const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest())
  if (!error) return
  // Kysely calls a database with an unknown migration corrupted, which invites a harmful repair.
  refuseNewer(await schemaVersion(db).catch(() => undefined))
  throw error
}
