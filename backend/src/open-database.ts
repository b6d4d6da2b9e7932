import { mkdirSync } from 'node:fs'
import { join } from 'node:path'
import type { Database } from './repository/database/database'
import { migrate } from './repository/database/migrate'
import { openPostgres } from './repository/database/postgres'
import { openSqlite } from './repository/database/sqlite'
import { refuseSetting, type Settings } from './settings'

function connect({ databaseUrl, dataDirectory }: Settings): Database {
  if (databaseUrl) {
    return openPostgres(databaseUrl, ({ message }) => console.warn(`PostgreSQL: ${message}`))
  }
  mkdirSync(dataDirectory, { recursive: true, mode: 0o700 })
  return openSqlite(join(dataDirectory, 'dueday.sqlite'))
}

export async function openDatabase(settings: Settings): Promise<Database> {
  console.log(
    `Migrating the database in ${settings.databaseUrl ? 'PostgreSQL' : settings.dataDirectory}…`,
  )
  try {
    const database = connect(settings)
    await migrate(database.db)
    return database
  } catch (error) {
    return refuseSetting(settings.databaseUrl ? 'DATABASE_URL' : 'DUEDAY_DATA', error)
  }
}
