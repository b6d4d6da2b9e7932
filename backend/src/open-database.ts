import { mkdirSync } from 'node:fs'
import { setTimeout as sleep } from 'node:timers/promises'
import type { Database } from './repository/database/database'
import { migrate } from './repository/database/migrate'
import { openPostgres } from './repository/database/postgres'
import { openSqlite } from './repository/database/sqlite'
import { isBusy } from './repository/transfer/sqlite-file'
import { refuseSetting, sqliteFile, type Settings } from './settings'

const BETWEEN_TRIES_MS = 200

function connect(settings: Settings): Database {
  if (settings.databaseUrl) return openPostgres(settings.databaseUrl)
  mkdirSync(settings.dataDirectory, { recursive: true, mode: 0o700 })
  return openSqlite(sqliteFile(settings))
}

/** Connects and migrates, waiting for any other process that is doing the same. */
export async function openDatabase(settings: Settings): Promise<Database> {
  const { databaseUrl, dataDirectory } = settings
  console.log(`Migrating the database in ${databaseUrl ? 'PostgreSQL' : dataDirectory}…`)
  let database: Database | undefined
  for (;;) {
    try {
      database ??= connect(settings)
      await migrate(database.db)
      return database
    } catch (error) {
      if (!isBusy(error)) refuseSetting(databaseUrl ? 'DATABASE_URL' : 'DUEDAY_DATA', error)
      console.log('Waiting for another process to release the database…')
      await sleep(BETWEEN_TRIES_MS)
    }
  }
}
