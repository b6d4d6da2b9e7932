import assert from 'node:assert/strict'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { startPostgres } from '../../backend/src/testing/postgres-cluster'
import { startProcess, type ServerProcess } from '../../backend/src/testing/server-process'
import { bundle } from '../../scripts/bundle.mjs'
import { readActivity } from './activity'
import { startOutside } from './outside'
import type { Run } from './scenario'
import { sharedClock } from './shared-clock'

/** Noon on a Monday. */
export const OPENING = Date.parse('2027-01-04T12:00:00Z')

const SERVER = fileURLToPath(new URL(`../dist/${process.pid}/server.mjs`, import.meta.url))

/** A bundle starts several times faster than the source, which counts over a hundred restarts. */
export async function buildServer(): Promise<void> {
  process.on('exit', () => rmSync(join(SERVER, '..'), { recursive: true, force: true }))
  await bundle(fileURLToPath(new URL('entry.ts', import.meta.url)), SERVER)
}

export function scratchDirectory({ defer }: Run): string {
  const directory = mkdtempSync(join(tmpdir(), 'dueday-faults-'))
  defer(() => rmSync(directory, { recursive: true }))
  return directory
}

export async function startCluster({ defer }: Run) {
  const cluster = await startPostgres()
  defer(cluster.stop)
  return cluster
}

interface Options {
  /** SQLite's folder or PostgreSQL's URL. By default a new one. */
  location?: string
  /** Mail goes through the server's own SMTP client, which is slower than a plain call. */
  smtp?: boolean
}

/** One process on SQLite, or an API process and two workers on PostgreSQL. */
export async function startInstallation(run: Run, options: Options = {}) {
  const directory = scratchDirectory(run)
  const onSqlite = run.database === 'sqlite'
  const location = options.location ?? (onSqlite ? directory : (await startCluster(run)).url)
  const clock = sharedClock(directory)
  clock.set(OPENING)
  const outside = await startOutside(run, clock)

  const roles = onSqlite ? ['all'] : ['api', 'worker', 'worker']
  const env = {
    [onSqlite ? 'DUEDAY_DATA' : 'DATABASE_URL']: location,
    SMTP_URL: options.smtp ? outside.smtpUrl : '',
    PUBLIC_URL: 'http://dueday.test',
  }
  const started: ServerProcess[] = []
  const loggedErrors = () =>
    started.flatMap(({ lines }) => lines.filter((line) => line.includes('"stack"')))
  run.defer(() => loggedErrors().slice(0, 3).forEach(run.report))
  run.defer(() => Promise.all(started.map(({ kill }) => kill())))

  async function start(role = 'all') {
    const server = await startProcess(SERVER, { env, args: [role, directory, outside.url] })
    started.push(server)
    return server
  }
  const processes = await Promise.all(roles.map(start))
  const api = () => processes[0] ?? assert.fail()
  const activityOf = ({ child }: ServerProcess) => readActivity(directory, child.pid)

  return {
    database: run.database,
    location,
    clock,
    outside,
    /** Those now running, the API first. */
    processes,
    activityOf,
    api,
    url: () => api().url,
    /** Killed processes count too. An outage is logged without a stack, and so is not one. */
    assertNoErrorLogged: () => assert.equal(loggedErrors().length, 0, 'An error was logged'),

    /** `kill -9`, and a new process in its place. Returns what the old one was in the middle of. */
    async crash(victim: ServerProcess): Promise<string[]> {
      const place = processes.indexOf(victim)
      if (victim.child.killed) return []
      await victim.kill()
      processes[place] = await start(roles[place])
      return activityOf(victim)
    },
  }
}

export type Installation = Awaited<ReturnType<typeof startInstallation>>
