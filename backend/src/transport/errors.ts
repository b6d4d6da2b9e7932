import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod'
import type { Context } from '../service/context'
import { databaseRefusal } from '../service/health'
import { invalidInput, notFound, Refusal, type RefusalKind } from '../service/refusal'

const RETRY_AFTER_MS = 5000
const UNREADABLE_PATH = ['FST_ERR_BAD_URL', 'FST_ERR_MAX_PARAM_LENGTH']

const STATUS: Record<RefusalKind, number> = {
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  invalid: 422,
  rate_limited: 429,
  unavailable: 503,
}

function asRefusal(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error
  if (hasZodFastifySchemaValidationErrors(error)) {
    const issues = error.validation.map(({ instancePath, message = '' }) => ({
      path: instancePath.split('/').slice(1),
      message,
    }))
    const namesNothing =
      error.validationContext === 'params' && /id$/i.test(issues[0]?.path[0] ?? '')
    return namesNothing ? notFound('record') : invalidInput(issues)
  }
  // Fastify's message would repeat the whole address.
  if (UNREADABLE_PATH.includes(error.code)) return notFound('record')
  if (error.statusCode === 413) return new Refusal('too_large', 'too_large', error.message)
  return undefined
}

/** Sets a refusal's status and headers, for an answer in any format. */
export function refuse(reply: FastifyReply, { kind, retryAfterMs }: Refusal): FastifyReply {
  const waitMs = retryAfterMs ?? (kind === 'unavailable' ? RETRY_AFTER_MS : undefined)
  if (waitMs !== undefined) reply.header('retry-after', Math.ceil(waitMs / 1000))
  return reply.code(STATUS[kind])
}

export function answerErrors(context: Context) {
  return (error: FastifyError, request: FastifyRequest, reply: FastifyReply): void => {
    const { statusCode = 500, message } = error
    // A client that hangs up gives a 400 with the same code as a lost database connection.
    const refusal =
      asRefusal(error) ?? (statusCode < 500 ? undefined : databaseRefusal(context, error))
    if (refusal) return void refuse(reply, refusal).send(refusal.toJSON())
    if (statusCode < 500) return void reply.code(statusCode).send({ code: 'bad_request', message })
    request.log.error({ err: error }, `${request.method} ${request.routeOptions.url} failed`)
    void reply.code(500).send({ code: 'internal', message: 'The server failed. Try again' })
  }
}
