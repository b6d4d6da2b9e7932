import BetterSqlite3 from 'better-sqlite3'
import { migrate } from '../database/migrate'
import { openSqlite } from '../database/sqlite'

/** The bare driver, which can read a table one row at a time. */
export type SqliteFile = BetterSqlite3.Database

export function isBusy(error: unknown): boolean {
  return error instanceof BetterSqlite3.SqliteError && error.code.startsWith('SQLITE_BUSY')
}

export async function migrateFile(file: string, upTo?: string): Promise<void> {
  const { db } = openSqlite(file)
  await migrate(db, upTo).finally(() => db.destroy())
}

/** Keeps all other processes out while `run` runs, and fails if one has the file open. */
export async function withSoleAccess<Result>(file: string, run: (sqlite: SqliteFile) => Result) {
  const sqlite = new BetterSqlite3(file, { fileMustExist: true, timeout: 0 })
  try {
    sqlite.exec('pragma locking_mode = exclusive; begin exclusive; commit')
    return await run(sqlite)
  } catch (error) {
    throw isBusy(error) ? new Error(`${file} is in use. Stop the server first`) : error
  } finally {
    sqlite.close()
  }
}

/** Writes what `file` holds at one instant into the empty `target`. Writers are not held up. */
export function snapshotFile(file: string, target: string): void {
  const sqlite = new BetterSqlite3(file, { fileMustExist: true })
  try {
    const isOurs = sqlite.prepare(`select 1 from sqlite_schema where name = 'expenses'`).get()
    if (!isOurs) throw new Error('it is not a Dueday database')
    sqlite.prepare('vacuum into ?').run(target)
  } catch (cause) {
    throw new Error(`${file} can’t be copied: ${(cause as Error).message}`, { cause })
  } finally {
    sqlite.close()
  }
}
