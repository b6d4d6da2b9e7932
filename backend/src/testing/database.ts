import { randomUUID } from 'node:crypto'
import { sql } from 'kysely'
import { onTestFinished } from 'vitest'
import { openPostgres } from '../repository/database/postgres'
import { openSqlite } from '../repository/database/sqlite'

const { TEST_DATABASE_URL } = process.env

export const onPostgres = TEST_DATABASE_URL !== undefined

/** An empty database for one test: SQLite in memory, or a new one on TEST_DATABASE_URL's server. */
export async function openTestDatabase() {
  if (!TEST_DATABASE_URL) {
    const database = openSqlite(':memory:')
    // Transactions take turns, so this one waits for any that a request left behind.
    onTestFinished(() => database.transaction(async () => {}).finally(() => database.db.destroy()))
    return { database, url: undefined }
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`
  const admin = openPostgres(TEST_DATABASE_URL).db
  await sql`create database ${sql.id(name)}`.execute(admin)
  const url = new URL(`/${name}`, TEST_DATABASE_URL)
  const database = openPostgres(url.href)
  onTestFinished(async () => {
    await database.db.destroy()
    await sql`drop database ${sql.id(name)} with (force)`.execute(admin)
    await admin.destroy()
  })
  return { database, url: url.href }
}
