import { mkdirSync } from 'node:fs'
import { join } from 'node:path'
import { createContext } from './create-context'
import { allJobs, allRoutes } from './features'
import { createSmtpMailer } from './gateways/mailer'
import { startJobs } from './jobs/runner'
import type { Database } from './repository/database/database'
import { migrate } from './repository/database/migrate'
import { openPostgres } from './repository/database/postgres'
import { openSqlite } from './repository/database/sqlite'
import { refuseSetting, type Settings } from './settings'
import { createApi } from './transport/server'
import { serveWebApp } from './transport/web-app'

function connect({ databaseUrl, dataDirectory }: Settings): Database {
  if (databaseUrl) {
    return openPostgres(databaseUrl, ({ message }) => console.warn(`PostgreSQL: ${message}`))
  }
  mkdirSync(dataDirectory, { recursive: true, mode: 0o700 })
  return openSqlite(join(dataDirectory, 'dueday.sqlite'))
}

async function openDatabase(settings: Settings): Promise<Database> {
  console.log(
    `Migrating the database in ${settings.databaseUrl ? 'PostgreSQL' : settings.dataDirectory}…`,
  )
  try {
    const database = connect(settings)
    await migrate(database.db)
    return database
  } catch (error) {
    return refuseSetting(settings.databaseUrl ? 'DATABASE_URL' : 'DUEDAY_DATA', error)
  }
}

/** Runs the API, the jobs and the web app until a signal, then finishes the work in hand. */
export async function serve(settings: Settings): Promise<void> {
  const { host, port, smtpUrl, mailFrom } = settings
  const database = await openDatabase(settings)
  const context = createContext(
    database,
    smtpUrl ? { mailer: createSmtpMailer(smtpUrl, mailFrom) } : {},
  )
  const api = createApi(context, allRoutes, settings.trustProxy)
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
  context.publicUrl = settings.publicUrl ?? address
  const stopJobs = startJobs(context, allJobs)

  let stopping: Promise<void> | undefined
  const stop = () => {
    stopping ??= Promise.all([api.close(), stopJobs()]).then(() => database.db.destroy())
  }
  process.on('SIGINT', stop).on('SIGTERM', stop)

  if (!smtpUrl) console.log('SMTP_URL is not set, so mail and sign-in codes are printed here.')
  console.log(`Dueday is running at ${address}`)
}
