import pg from 'pg'

/** `database`: it does not answer. `storage`: it answers, but cannot write. */
export type DatabaseOutage = 'database' | 'storage'

const CANNOT_WRITE = /^(?:SQLITE_(?:FULL|IOERR|READONLY)|53100$|58030$|25006$)/

// PostgreSQL's classes are lost connections, lack of resources, and shutdowns or time-outs.
const AWAY = /^(?:SQLITE_(?:BUSY|CANTOPEN)|(?:08(?!P01)|53|57)\w+$|25P03$|40P01$|55P03$)/
const NETWORK = /^E(?:CONN\w+|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|(?:HOST|NET)UNREACH)$/

// node-postgres gives its own errors no code.
const LOST_CONNECTION =
  /^(?:Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/

/** Tells trouble that passes, and is worth another try, from a fault in the query. */
export function outageBehind(error: unknown): DatabaseOutage | undefined {
  if (!(error instanceof Error)) return undefined
  const code = 'code' in error ? String(error.code) : ''
  if (CANNOT_WRITE.test(code)) return 'storage'
  const turnedAway = error instanceof pg.DatabaseError && error.severity === 'FATAL'
  const away = AWAY.test(code) || NETWORK.test(code) || LOST_CONNECTION.test(error.message)
  return turnedAway || away ? 'database' : undefined
}
