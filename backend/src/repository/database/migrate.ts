import { Migrator, sql } from 'kysely'
import { migrations } from '../migrations'
import type { Db } from './database'
import { isPostgres } from './dialect'

/** Safe to run from several processes at once: they take turns. */
export async function migrate(db: Db): Promise<void> {
  // Unnamed, Kysely would take another schema's table of migrations for ours.
  const schema = isPostgres(db)
    ? (await sql<{ name: string }>`select current_schema() as name`.execute(db)).rows[0]?.name
    : undefined
  const provider = { getMigrations: async () => migrations }
  const migrator = new Migrator({ db, provider, migrationTableSchema: schema })
  const { error } = await migrator.migrateToLatest()
  if (error) throw error
}
