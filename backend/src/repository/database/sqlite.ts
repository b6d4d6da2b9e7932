import BetterSqlite3 from 'better-sqlite3'
import {
  CompiledQuery,
  Kysely,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
} from 'kysely'
import type { Tables } from '../tables'
import { checkpointInBackground } from './checkpoints'
import type { Database } from './database'
import { groupCommits } from './group-commits'
import { cachedStatements } from './sqlite-statements'

export function connectSqlite(file: string): BetterSqlite3.Database {
  const connection = new BetterSqlite3(file, { timeout: 10_000 })
  connection.pragma('journal_mode = WAL')
  // The default under WAL can lose acknowledged commits in a power cut.
  connection.pragma('synchronous = FULL')
  connection.pragma('foreign_keys = ON')
  // Deleted accounts and sent codes must not linger in free pages.
  connection.pragma('secure_delete = ON')
  // In a file, a savepoint's copies of pages take a fifth of a job's time.
  connection.pragma('temp_store = MEMORY')
  connection.pragma('cache_size = -32000')
  // A job changes the same index pages in batch after batch, and a checkpoint writes each once.
  connection.pragma('wal_autocheckpoint = 16000')
  return connection
}

class Driver extends SqliteDriver {
  constructor(private readonly sqlite: BetterSqlite3.Database) {
    super({ database: { close: () => sqlite.close(), prepare: cachedStatements(sqlite) } })
  }

  // A deferred transaction that starts to write fails at once if another process wrote meanwhile.
  override async beginTransaction(connection: DatabaseConnection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'))
  }

  // After a full disk SQLite has rolled back already, and an error here would hide the cause.
  override async rollbackTransaction(connection: DatabaseConnection) {
    if (this.sqlite.inTransaction) await super.rollbackTransaction(connection)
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
  const database = connectSqlite(file)
  const checkpoints = checkpointInBackground(database)
  const dialect = Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new Driver(database),
    createAdapter: () => new TransactionalAdapter(),
  })
  const db = new Kysely<Tables>({ dialect })
  const commits = groupCommits(db, checkpoints)
  const close = db.destroy.bind(db)
  // A transaction that nobody waits for may still be queued.
  db.destroy = () => commits.finish().then(checkpoints.finish).then(close)
  return { db, transaction: commits.transaction }
}
