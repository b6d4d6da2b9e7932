import cors from '@fastify/cors'
import Fastify, { LogController, type FastifyBaseLogger, type onRequestHookHandler } from 'fastify'
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod'
import type { Context } from '../service/context'
import { notFound } from '../service/refusal'
import type { Api, Routes } from './api'
import { requireSessions } from './authentication'
import { answerErrors } from './errors'
import { parseJsonBodies } from './json-bodies'
import { answerUnreadable } from './unreadable-requests'

const MAX_JSON_BYTES = 1024 * 1024
// Fastify would wait for ever for a body. This lets a 10 MB file through at 300 kbit/s.
const RECEIVE_WITHIN_MS = 300_000

/** A phone's HTTP cache would otherwise keep answers on disk after its user has signed out. */
const keepOutOfCaches: onRequestHookHandler = (_request, reply, done) => {
  reply.header('cache-control', 'no-store')
  done()
}

/** The API is not yet started, so that a caller can add to it. */
export function createApi(context: Context, routes: Routes[], trustProxy?: string[]): Api {
  const loggerInstance: FastifyBaseLogger = context.log
  const answerError = answerErrors(context)
  const api = Fastify({
    loggerInstance,
    // Addresses hold checkout and invitation tokens.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: RECEIVE_WITHIN_MS,
    // A request that arrives on an open connection during shutdown is served like any other.
    return503OnClosing: false,
    trustProxy,
    clientErrorHandler: answerUnreadable,
    frameworkErrors: answerError,
  }).withTypeProvider<ZodTypeProvider>()

  api.setValidatorCompiler(validatorCompiler)
  // Answers are checked by the compiler and in tests. Parsing each again would halve a list's speed.
  api.setSerializerCompiler(() => (answer) => JSON.stringify(answer))
  api.setErrorHandler(answerError)
  api.setNotFoundHandler(() => Promise.reject(notFound('route')))
  parseJsonBodies(api)

  // Sessions are bearer tokens, not cookies, so another origin's page gains nothing by calling.
  void api.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200 })
  void api.register(async (guarded: Api) => {
    guarded.addHook('onRequest', keepOutOfCaches)
    requireSessions(guarded, context)
    for (const add of routes) await guarded.register(async (scope: Api) => add(scope, context))
  })
  return api
}
