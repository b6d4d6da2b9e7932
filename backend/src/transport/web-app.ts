import fastifyStatic from '@fastify/static'
import type { Api } from './api'

/** Serves the web build under /app/. Every path that is not a file is one of its screens. */
export async function serveWebApp(api: Api, root: string): Promise<void> {
  const schema = { hide: true }
  api.get('/', { schema }, (_request, reply) => reply.redirect('/app/'))
  await api.register(
    async (scope) => {
      await scope.register(fastifyStatic, { root })
      scope.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'))
    },
    { prefix: '/app' },
  )
}
