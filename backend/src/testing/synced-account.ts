import { randomUUID } from 'node:crypto'
import { openDevice } from './device'
import { startServer, type TestServer } from './server'

export const startSyncServer = () => startServer('2027-01-15T08:00:00Z')

/** A new account, to which any number of devices can sign in. */
export async function openAccount(shared?: TestServer) {
  const server = shared ?? (await startSyncServer())
  const owner = await server.signUp(`owner-${randomUUID()}@standin.test`, { timeZone: 'UTC' })
  const user = await owner.get('/me')
  const now = () => server.context.clock.now()
  const link = { user, now, sync: (request: unknown) => owner.post('/sync', request) }
  return {
    ...owner,
    server,
    device: (clockError?: number) => openDevice(link, clockError),
    wait: (ms: number) => server.moveClock(new Date(now() + ms).toISOString()),
  }
}
