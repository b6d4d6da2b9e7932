import type BetterSqlite3 from 'better-sqlite3'
import type { SqliteDatabase, SqliteStatement } from 'kysely'

const MAX_CACHED_STATEMENTS = 500

/** As a statement's only parameter, runs it once for each list of values. */
export class EachOf {
  /** How many rows each run changed. */
  changes: number[] = []

  constructor(readonly lists: unknown[][]) {}
}

const listsIn = (parameters: readonly unknown[]) =>
  parameters[0] instanceof EachOf ? parameters[0].lists : [parameters]

function reading(statement: BetterSqlite3.Statement): SqliteStatement {
  const names = statement.columns().map(({ name }) => name)
  // A row of the right shape, filled in here, costs a third of one that the driver builds.
  const blank = Object.fromEntries<unknown>(names.map((name) => [name, null]))
  function toRow(values: unknown) {
    const row = { ...blank }
    names.forEach((name, index) => (row[name] = (values as unknown[])[index]))
    return row
  }
  statement.raw()
  return {
    reader: true,
    run: (parameters) => statement.run(parameters),
    all: (parameters) => listsIn(parameters).flatMap((list) => statement.all(list).map(toRow)),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield toRow(values)
    },
  }
}

function writing(statement: BetterSqlite3.Statement): SqliteStatement {
  return {
    reader: false,
    run(parameters) {
      const changes = listsIn(parameters).map((list) => statement.run(list).changes)
      if (parameters[0] instanceof EachOf) parameters[0].changes = changes
      return { changes: changes.reduce((sum, count) => sum + count, 0), lastInsertRowid: 0 }
    },
    all: () => [],
    iterate: () => [].values(),
  }
}

/** Prepares each statement once. */
export function cachedStatements(connection: BetterSqlite3.Database): SqliteDatabase['prepare'] {
  const statements = new Map<string, SqliteStatement>()
  return (text) => {
    let statement = statements.get(text)
    if (!statement) {
      if (statements.size >= MAX_CACHED_STATEMENTS) statements.clear()
      const prepared = connection.prepare(text)
      statement = prepared.reader ? reading(prepared) : writing(prepared)
      statements.set(text, statement)
    }
    return statement
  }
}
