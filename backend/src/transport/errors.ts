import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod'
import { invalidInput, notFound, Refusal, type RefusalKind } from '../service/refusal'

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
  if (error.statusCode === 413) return new Refusal('too_large', 'too_large', error.message)
  return undefined
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const refusal = asRefusal(error)
  if (refusal) return reply.code(STATUS[refusal.kind]).send(refusal.toJSON())
  if (error.statusCode && error.statusCode < 500) {
    return reply.code(error.statusCode).send({ code: 'bad_request', message: error.message })
  }
  request.log.error({ err: error }, `${request.method} ${request.routeOptions.url} failed`)
  return reply.code(500).send({ code: 'internal', message: 'The server failed. Try again' })
}
