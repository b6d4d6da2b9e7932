import { existsSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import fastifyStatic from '@fastify/static'
import type { Api } from './api'

const root = fileURLToPath(new URL('../../../apps/mobile/dist', import.meta.url))

/** Serves the web build, if there is one, under /app/. A path that is not a file is a screen. */
export async function serveWebApp(api: Api): Promise<void> {
  if (!existsSync(root)) return
  api.get('/', (_request, reply) => reply.redirect('/app/'))
  await api.register(
    async (scope) => {
      await scope.register(fastifyStatic, { root, dotfiles: 'ignore' })
      scope.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'))
    },
    { prefix: '/app' },
  )
}
