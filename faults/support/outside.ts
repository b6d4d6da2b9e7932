// The gateway, push and mail services. They live in the run's own process, so they outlast every
// fault, and their records are what the server is held to.
import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo, Server } from 'node:net'
import { json, text } from 'node:stream/consumers'
import type { Notification } from '@dueday/api'
import { SMTPServer } from 'smtp-server'
import type { Clock } from '../../backend/src/clock'
import { createLocalBillingGateway } from '../../backend/src/gateways/billing'
import type { Mail } from '../../backend/src/gateways/mailer'
import { migrate } from '../../backend/src/repository/database/migrate'
import { openSqlite } from '../../backend/src/repository/database/sqlite'
import type { Run } from './scenario'

export interface Call {
  service: 'gateway' | 'push' | 'mail'
  method: string
  args: unknown[]
  pid: number
}

/** Stands between a call and its service. The caller is answered when this resolves. */
type Interceptor = (call: Call, perform: () => Promise<unknown>) => Promise<unknown>

async function listen(server: Server): Promise<string> {
  await once(server.listen(0, '127.0.0.1'), 'listening')
  return `127.0.0.1:${(server.address() as AddressInfo).port}`
}

export async function startOutside({ defer }: Run, clock: Clock) {
  const ledger = openSqlite(':memory:')
  await migrate(ledger.db)
  const gateway = createLocalBillingGateway(ledger, clock)
  const mails: { to: string; id: string }[] = []
  const pushes: { to: string; id: string }[] = []
  const services: Record<Call['service'], object> = {
    gateway,
    mail: { send: ({ to }: Mail, id: string) => void mails.push({ to, id }) },
    push: {
      register() {},
      send: (to: string, { id }: Notification) => void pushes.push({ to, id }),
    },
  }
  const interceptors = new Map<Call['service'], Interceptor>()
  const state = { greeting: Promise.resolve(), lastCallAt: 0 }

  const http = createServer(async (request, response) => {
    const answer = await json(request)
      .then(async (body) => {
        const call = body as Call
        const perform = async () => Reflect.get(services[call.service], call.method)(...call.args)
        return { result: await (interceptors.get(call.service)?.(call, perform) ?? perform()) }
      })
      .catch(({ message }: Error) => ({ error: message }))
    state.lastCallAt = performance.now()
    response.end(JSON.stringify(answer))
  })
  http.keepAliveTimeout = 0

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, accept) => void state.greeting.then(() => accept()),
    async onData(stream, { envelope }, accept) {
      const id = /^Message-ID:\s+(.+)/im.exec(await text(stream))?.[1] ?? ''
      mails.push(...envelope.rcptTo.map(({ address }) => ({ to: address, id })))
      state.lastCallAt = performance.now()
      accept()
    },
  }).on('error', () => {})
  defer(() => [http.close(), smtp.server.close()])

  /** Returns the function that ends it. */
  function intercept(service: Call['service'], interceptor: Interceptor) {
    interceptors.set(service, interceptor)
    return () => void interceptors.delete(service)
  }

  return {
    url: `http://${await listen(http)}`,
    smtpUrl: `smtp://${await listen(smtp.server)}`,
    gateway,
    mails,
    pushes,
    intercept,
    lastCallAt: () => state.lastCallAt,

    /** Until the returned function is called. The held calls then go through, long given up. */
    hang() {
      let release = () => {}
      const released = new Promise<void>((resolve) => (release = resolve))
      state.greeting = released
      for (const service of ['gateway', 'push'] as const) {
        intercept(service, (_call, perform) => released.then(perform))
      }
      return release
    },
  }
}
