import type { Socket } from 'node:net'
import pg from 'pg'

const SILENCE_MS = 3000
const INQUIRY_MS = 3000

/** What node-postgres keeps on a client, but leaves out of its types. */
type Connected = pg.PoolClient & { processID: number; connection: { stream: Socket } }

/** Whether each session still exists, as a fresh connection is told. */
async function inquire(url: string): Promise<(processId: number) => boolean> {
  const limits = { connectionTimeoutMillis: INQUIRY_MS, query_timeout: INQUIRY_MS }
  const client = new pg.Client({ connectionString: url, ...limits }).on('error', () => {})
  try {
    await client.connect()
    const { rows } = await client.query<{ pid: number }>('select pid from pg_stat_activity')
    return (processId) => rows.some(({ pid }) => pid === processId)
  } catch (error) {
    // A server that refuses one more connection is busy, not gone.
    return () => error instanceof pg.DatabaseError
  } finally {
    void client.end()
  }
}

/**
 * Fails the queries of a server that hangs or has vanished, which would otherwise hold the pool for
 * ever. A plain time-out would also end a long migration, so the server is asked first.
 */
export function watchSilence(pool: pg.Pool, url: string): void {
  const inUse = new WeakSet<pg.PoolClient>()
  let inquiry: ReturnType<typeof inquire> | undefined

  async function handleSilence(client: Connected) {
    if (!inUse.has(client)) return
    const { stream } = client.connection
    const { bytesRead } = stream
    inquiry ??= inquire(url).finally(() => (inquiry = undefined))
    const isAlive = await inquiry
    if (isAlive(client.processID) || stream.bytesRead > bytesRead) stream.setTimeout(SILENCE_MS)
    else stream.destroy(new Error('Connection terminated, as PostgreSQL does not answer'))
  }

  pool.on('acquire', (client) => inUse.add(client))
  pool.on('release', (_error, client) => inUse.delete(client))
  pool.on('connect', (connected) => {
    const client = connected as Connected
    client.connection.stream.setTimeout(SILENCE_MS).on('timeout', () => handleSilence(client))
  })
}
