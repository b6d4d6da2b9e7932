import { existsSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import fastifyStatic from '@fastify/static'
import { notFound } from '../service/refusal'
import type { Api } from './api'

// The server's bundle lies as deep as this file, so one path serves both.
const BUILD = fileURLToPath(new URL('../../../apps/mobile/dist', import.meta.url))

/** The names in these folders hold a hash of the content. */
const HASHED = /^\/app\/(?:_expo|assets)\//

const SENDING = {
  dotfiles: 'ignore',
  preCompressed: true,
  // Both go by a file's size and date, which some installers leave the same in every release.
  etag: false,
  lastModified: false,
} as const

const HEADERS = {
  vary: 'accept-encoding',
  // The session's token is in the page's storage, so no script but the app's own may run.
  'content-security-policy':
    "script-src 'self'; object-src blob:; base-uri 'none'; frame-ancestors 'self'",
  // An invitation's address holds its token.
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
}

/** Serves the web build, if there is one, under /app/. A path that is not a file is a screen. */
export async function serveWebApp(api: Api, root = BUILD): Promise<void> {
  if (!existsSync(root)) return
  api.get('/', (_request, reply) => reply.redirect('/app/'))
  await api.register(
    async (scope) => {
      await scope.register(fastifyStatic, { root, ...SENDING })
      scope.addHook('onSend', async ({ url }, reply) => {
        const isForever = HASHED.test(url) && reply.statusCode < 400
        reply.header('cache-control', isForever ? 'max-age=31536000, immutable' : 'no-cache')
        reply.headers(HEADERS)
      })
      scope.setNotFoundHandler(({ method, url }, reply) => {
        const isScreen = (method === 'GET' || method === 'HEAD') && !HASHED.test(url)
        return isScreen ? reply.sendFile('index.html') : reply.send(notFound('file'))
      })
    },
    { prefix: '/app' },
  )
}
