// The real server, with the run's clock, and with its gateways at the far end of a socket.
import { z } from 'zod'
import { allJobs } from '../../backend/src/features'
import { serve } from '../../backend/src/serve'
import { loadSettings } from '../../backend/src/settings'
import { recordActivity } from './activity'
import { sharedClock } from './shared-clock'

const [role, directory, outsideUrl] = z
  .tuple([z.enum(['all', 'api', 'worker']), z.string(), z.url()])
  .parse(process.argv.slice(2))

function remote<Service extends object>(name: string, local: Service): Service {
  const methods = Object.entries(local).filter(([, member]) => typeof member === 'function')
  const calls = methods.map(([method]) => [
    method,
    async (...args: unknown[]) => {
      const body = JSON.stringify({ service: name, method, args, pid: process.pid })
      const response = await fetch(outsideUrl, { method: 'POST', body })
      const { result, error } = JSON.parse(await response.text())
      if (error) throw new Error(error)
      return result
    },
  ])
  return { ...local, ...Object.fromEntries(calls) }
}

const during = recordActivity(directory)
for (const job of allJobs) {
  const { name, runBatch } = job
  job.runBatch = (context) => during(name, () => runBatch(context))
}

const settings = loadSettings()
await serve(settings, {
  role,
  adapt: ({ billing, push, mailer, transaction }) => ({
    clock: sharedClock(directory),
    rateLimited: false,
    billing: remote('gateway', billing),
    push: remote('push', push),
    mailer: settings.smtpUrl ? mailer : remote('mail', mailer),
    transaction: (run) => transaction((db) => during('transaction', () => run(db))),
  }),
})
