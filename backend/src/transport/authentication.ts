import type { FastifyRequest } from 'fastify'
import type { UserRow } from '../repository/tables/accounts'
import { checkSession, type SignedIn } from '../service/accounts/sessions'
import { deletionPending } from '../service/accounts/users'
import type { Context } from '../service/context'
import { Refusal } from '../service/refusal'
import type { Api } from './api'

declare module 'fastify' {
  interface FastifyRequest {
    /** Both are set on every route that is not public. */
    session: SignedIn
    user: UserRow
  }
  interface FastifyContextConfig {
    public?: boolean
    /** Other writes are refused to an account that awaits deletion. */
    allowedWhileDeleting?: boolean
  }
}

export function bearerToken(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1]
}

export function requireSessions(api: Api, context: Context): void {
  api.decorateRequest('session')
  api.decorateRequest('user')
  api.addHook('onRequest', async (request) => {
    const { config } = request.routeOptions
    if (config.public) return
    const session = await checkSession(context, bearerToken(request))
    if (session instanceof Refusal) throw session
    const writes = request.method !== 'GET' && request.method !== 'HEAD'
    if (writes && session.user.deletionRequestedAt !== null && !config.allowedWhileDeleting) {
      throw deletionPending()
    }
    request.session = session
    request.user = session.user
  })
}
