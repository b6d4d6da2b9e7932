import type { Socket } from 'node:net'
import { refuseSetting } from '../settings'
import type { Api } from './api'

const SWEEP_MS = 50
const PATIENCE_MS = 20_000

/** `close` takes no more requests, and resolves once those in hand are answered. */
export async function listen(api: Api, host: string, port: number) {
  await api.ready()
  const sockets = new Set<Socket>()
  api.server.on('connection', (socket: Socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)))
  })

  // Node would wait for a proxy or a browser to give up the connections that it keeps for later.
  function closeUnused() {
    api.server.closeIdleConnections()
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy()
  }

  async function close() {
    const sweep = setInterval(closeUnused, SWEEP_MS)
    const deadline = setTimeout(() => api.server.closeAllConnections(), PATIENCE_MS)
    await api.close()
    clearInterval(sweep)
    clearTimeout(deadline)
  }

  const address = await api
    .listen({ host, port })
    .catch((error: NodeJS.ErrnoException) =>
      refuseSetting(
        error.code === 'EADDRINUSE' || error.code === 'EACCES' ? 'PORT' : 'HOST',
        error,
      ),
    )
  return { address, close }
}
