import { Kysely, PostgresDialect } from 'kysely'
import pg from 'pg'
import type { Tables } from '../tables'
import type { Database, Db } from './database'

const DEADLOCK = '40P01'
const MAX_TRIES = 4

export function openPostgres(url: string, onConnectionLost: (error: Error) => void): Database {
  // Instants, amounts and their sums all fit a JavaScript number.
  const types = new pg.TypeOverrides()
  types.setTypeParser(pg.types.builtins.INT8, Number)
  types.setTypeParser(pg.types.builtins.NUMERIC, Number)

  const pool = new pg.Pool({ connectionString: url, max: 16, connectionTimeoutMillis: 5000, types })
  pool.on('error', onConnectionLost)
  // A connection that breaks while in use also fails its query, which is where that is handled.
  pool.on('connect', (client) => client.on('error', () => {}))
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) })

  async function transaction<Result>(run: (db: Db) => Promise<Result>) {
    for (let tries = 1; ; tries += 1) {
      try {
        return await db.transaction().execute(run)
      } catch (error) {
        const deadlocked = error instanceof pg.DatabaseError && error.code === DEADLOCK
        if (!deadlocked || tries === MAX_TRIES) throw error
      }
    }
  }
  return { db, transaction }
}
