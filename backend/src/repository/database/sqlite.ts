import BetterSqlite3 from 'better-sqlite3'
import {
  CompiledQuery,
  Kysely,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type SqliteDatabase,
} from 'kysely'
import type { Tables } from '../tables'
import type { Database } from './database'
import { groupCommits } from './group-commits'

const MAX_CACHED_STATEMENTS = 500

function connect(file: string): SqliteDatabase {
  const connection = new BetterSqlite3(file, { timeout: 10_000 })
  connection.pragma('journal_mode = WAL')
  // The default under WAL can lose acknowledged commits in a power cut.
  connection.pragma('synchronous = FULL')
  connection.pragma('foreign_keys = ON')
  // Deleted accounts and sent codes must not linger in free pages.
  connection.pragma('secure_delete = ON')

  const statements = new Map<string, BetterSqlite3.Statement>()
  return {
    close: () => connection.close(),
    prepare(text) {
      if (statements.size > MAX_CACHED_STATEMENTS) statements.clear()
      const statement = statements.get(text) ?? connection.prepare(text)
      statements.set(text, statement)
      return statement
    },
  }
}

// A deferred transaction that starts to write fails at once if another process wrote meanwhile.
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'))
  }
}

// Makes Kysely migrate in one transaction, which also keeps a second process waiting.
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true
  }
}

/** `file` may be `:memory:`. */
export function openSqlite(file: string): Database {
  const config = { database: connect(file) }
  const dialect = Object.assign(new SqliteDialect(config), {
    createDriver: () => new ImmediateDriver(config),
    createAdapter: () => new TransactionalAdapter(),
  })
  const db = new Kysely<Tables>({ dialect })
  return { db, transaction: groupCommits(db) }
}
