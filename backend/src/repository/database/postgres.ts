import { Kysely, PostgresDialect } from 'kysely'
import pg from 'pg'
import type { Tables } from '../tables'
import type { Database, Db } from './database'
import { PLAN_ONCE } from './prepared'
import { watchSilence } from './watch-silence'

const DEADLOCK = '40P01'
const MAX_TRIES = 4

/** Has the client name the marked statements, which is what makes PostgreSQL keep their plans. */
function keepPlans(client: pg.PoolClient): void {
  const send = client.query.bind(client)
  const names = new Map<string, string>()
  function query(text: string, values: unknown[]) {
    if (!text.startsWith(PLAN_ONCE)) return send(text, values)
    if (!names.has(text)) names.set(text, `planned_${names.size}`)
    // The driver's copying of a configuration object costs as much as the rest of a short query.
    return new Promise((resolve, reject) => {
      const query = new pg.Query(text, values, (error, result) =>
        error ? reject(error) : resolve(result),
      )
      send(Object.assign(query, { name: names.get(text) }))
    })
  }
  Object.assign(client, { query })
}

export function openPostgres(url: string): Database {
  // Instants, amounts and their sums all fit a JavaScript number.
  const types = new pg.TypeOverrides()
  types.setTypeParser(pg.types.builtins.INT8, Number)
  types.setTypeParser(pg.types.builtins.NUMERIC, Number)

  const pool = new pg.Pool({
    connectionString: url,
    max: 16,
    connectionTimeoutMillis: 5000,
    // A frozen process must not hold its rows for ever.
    idle_in_transaction_session_timeout: 60_000,
    types,
  })
  // An idle connection that breaks is replaced. One in use fails its query, where that is handled.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}))
  pool.on('connect', keepPlans)
  watchSilence(pool, url)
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
