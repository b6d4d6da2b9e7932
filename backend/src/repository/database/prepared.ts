import type { CompiledQuery } from 'kysely'
import type { Db } from './database'

/** Begins a statement that PostgreSQL should plan once for each connection. */
export const PLAN_ONCE = '/* plan once */ '

const placeholder = (index: number) => `\0${index}`

/**
 * For the few queries that nearly every request makes: built once, and planned once. So `build`
 * may use its arguments only as values, and the best plan must not depend on them.
 */
export function prepared<Args extends string[], Row>(
  build: (db: Db, ...args: Args) => { compile(db: Db): CompiledQuery<Row> },
) {
  const byDialect = new WeakMap<object, { query: CompiledQuery<Row>; slots: number[] }>()

  function compile(db: Db, args: Args) {
    const placeholders = args.map((_, index) => placeholder(index))
    const query = build(db, ...(placeholders as Args)).compile(db)
    const slots = query.parameters.map((value) => placeholders.indexOf(String(value)))
    return { query: { ...query, sql: PLAN_ONCE + query.sql }, slots }
  }

  /** Resolves to the first row. */
  return async (db: Db, ...args: Args): Promise<Row | undefined> => {
    const { adapter } = db.getExecutor()
    const compiled = byDialect.get(adapter) ?? compile(db, args)
    byDialect.set(adapter, compiled)
    const { query, slots } = compiled
    const parameters = slots.map((slot, index) => args[slot] ?? query.parameters[index])
    return (await db.executeQuery<Row>({ ...query, parameters })).rows[0]
  }
}
