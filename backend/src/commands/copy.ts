import { openPostgres } from '../repository/database/postgres'
import { migrateFile, withSoleAccess } from '../repository/transfer/sqlite-file'
import { copyToPostgres } from '../repository/transfer/to-postgres'
import { refuseSetting, sqliteFile, type Settings } from '../settings'
import { requireFile } from './files'

export async function fillPostgres(url: string, file: string): Promise<void> {
  const { db } = openPostgres(url)
  return withSoleAccess(file, (source) => copyToPostgres(source, db)).finally(() => db.destroy())
}

/**
 * It refuses a source that a server has open: what that server wrote afterwards would be lost, and
 * both installations would charge the same periods.
 */
export async function copy(settings: Settings): Promise<void> {
  const { databaseUrl } = settings
  if (!databaseUrl) refuseSetting('DATABASE_URL', 'must name the PostgreSQL database to copy into')
  const file = requireFile(sqliteFile(settings))
  // An older server that is still running must not have its schema changed.
  await withSoleAccess(file, () => {})
  await migrateFile(file)
  await fillPostgres(databaseUrl, file)
  console.log(`Copied ${file}. From now on, always start Dueday with this DATABASE_URL.`)
}
