import { Migrator } from 'kysely'
import { migrations } from '../migrations'
import type { Db } from './database'

/** Safe to run from several processes at once: they take turns. */
export async function migrate(db: Db): Promise<void> {
  const provider = { getMigrations: async () => migrations }
  const migrator = new Migrator({ db, provider })
  const { error } = await migrator.migrateToLatest()
  if (error) throw error
}
