import type { Kysely } from 'kysely'
import type { Tables } from '../tables'

/** The connection or a transaction. Repositories take either as their first argument. */
export type Db = Kysely<Tables>

export interface Database {
  db: Db
  /** `run` may be run again after a deadlock, so it must have no effect outside the database. */
  transaction<Result>(run: (db: Db) => Promise<Result>): Promise<Result>
}
