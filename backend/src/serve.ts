import { createContext } from './create-context'
import { allJobs, allRoutes } from './features'
import { createSmtpMailer } from './gateways/mailer'
import { startJobs } from './jobs/runner'
import { openDatabase } from './open-database'
import type { Context } from './service/context'
import { refuseSetting, type Settings } from './settings'
import { createApi } from './transport/server'
import { serveWebApp } from './transport/web-app'

export interface ServeOptions {
  /** `api` answers requests, `worker` runs the jobs, and `all` does both. */
  role?: 'all' | 'api' | 'worker'
  /** Replaces parts of the context, such as a gateway, before anything uses it. */
  adapt?: (context: Context) => Partial<Context>
}

async function listen(context: Context, { host, port, trustProxy, publicUrl }: Settings) {
  const api = createApi(context, allRoutes, trustProxy)
  await serveWebApp(api)
  await api.ready()
  const address = await api
    .listen({ host, port })
    .catch((error: NodeJS.ErrnoException) =>
      refuseSetting(
        error.code === 'EADDRINUSE' || error.code === 'EACCES' ? 'PORT' : 'HOST',
        error,
      ),
    )
  context.publicUrl = publicUrl ?? address
  return { address, close: () => api.close() }
}

/** Runs until a signal, then finishes the work in hand. */
export async function serve(settings: Settings, { role = 'all', adapt }: ServeOptions = {}) {
  const { smtpUrl, mailFrom, publicUrl } = settings
  const database = await openDatabase(settings)
  const given = {
    ...(smtpUrl && { mailer: createSmtpMailer(smtpUrl, mailFrom) }),
    ...(publicUrl && { publicUrl }),
  }
  // Made again, so that the local gateways follow an adapted clock.
  const context = createContext(database, { ...given, ...adapt?.(createContext(database, given)) })

  const api = role === 'worker' ? undefined : await listen(context, settings)
  const stopJobs = role === 'api' ? undefined : startJobs(context, allJobs)

  let stopping: Promise<void> | undefined
  const stop = () => {
    stopping ??= Promise.all([api?.close(), stopJobs?.()]).then(() => database.db.destroy())
  }
  process.on('SIGINT', stop).on('SIGTERM', stop)

  if (!smtpUrl) console.log('SMTP_URL is not set, so mail and sign-in codes are printed here.')
  console.log(api ? `Dueday is running at ${api.address}` : 'Dueday worker is running')
}
