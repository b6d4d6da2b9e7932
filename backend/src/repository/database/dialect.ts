// What differs between SQLite and PostgreSQL, apart from the writes in bulk.ts.
import { PostgresAdapter, sql, type Kysely, type RawBuilder, type SqlBool } from 'kysely'

type AnyDb = Pick<Kysely<unknown>, 'getExecutor'>

const NOTHING = sql``

export function isPostgres(db: AnyDb): boolean {
  return db.getExecutor().adapter instanceof PostgresAdapter
}

export function columnTypes(db: AnyDb) {
  return isPostgres(db)
    ? { key: sql`text collate "C"`, bytes: sql`bytea` }
    : { key: sql`text`, bytes: sql`blob` }
}

/** For `modifyEnd`: holds the selected rows until the commit. SQLite has one writer anyway. */
export function rowLock(db: AnyDb, table: string): RawBuilder<unknown> {
  return isPostgres(db) ? sql`for no key update of ${sql.table(table)}` : NOTHING
}

/** For `modifyEnd`: keeps the selected rows unchanged until the commit, while others may do the same. */
export function rowShare(db: AnyDb, table: string): RawBuilder<unknown> {
  return isPostgres(db) ? sql`for share of ${sql.table(table)}` : NOTHING
}

/** For `modifyEnd`: holds the selected rows, passing over those that another worker holds. */
export function rowClaim(db: AnyDb, table: string): RawBuilder<unknown> {
  return isPostgres(db) ? sql`${rowLock(db, table)} skip locked` : NOTHING
}

/** `column in (…)` with one parameter, however many values there are. */
export function isOneOf(db: AnyDb, column: string, values: readonly string[]): RawBuilder<SqlBool> {
  return isPostgres(db)
    ? sql`${sql.ref(column)} = any(${values})`
    : sql`${sql.ref(column)} in (select value from json_each(${JSON.stringify(values)}))`
}
