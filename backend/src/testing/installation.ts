import { execFile } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { copyFileSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { afterAll, onTestFinished } from 'vitest'
import { bundle } from '../../../scripts/bundle.mjs'
import { openSqlite } from '../repository/database/sqlite'
import { onPostgres, openTestDatabase } from './database'
import { startProcess } from './server-process'

const inBackend = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url))

export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'dueday-test-'))
  onTestFinished(() => rmSync(folder, { recursive: true }))
  return folder
}

/** Bundles a program for the tests of one file, as the package's is. */
export async function buildProgram(entry = 'src/cli.ts'): Promise<string> {
  const program = inBackend(`dist/test-${randomUUID()}/dueday.mjs`)
  await bundle(inBackend(entry), program)
  afterAll(() => rmSync(dirname(program), { recursive: true }))
  return program
}

/** An empty place for data, and the means to run `program` on it as real processes. */
export async function install(program: string, usesPostgres = onPostgres) {
  const DUEDAY_DATA = join(scratchFolder(), 'data')
  const file = join(DUEDAY_DATA, 'dueday.sqlite')
  const postgres = usesPostgres ? await openTestDatabase() : undefined
  const env = { DUEDAY_DATA, DATABASE_URL: postgres?.url ?? '' }

  return {
    file,
    env,
    /** Runs a command to its end. */
    run: (args: string[], more = {}) =>
      new Promise<{ code: unknown; stdout: string; stderr: string }>((resolve) => {
        const options = { env: { PORT: '0', ...env, ...more } }
        execFile(process.execPath, [program, ...args], options, (error, stdout, stderr) =>
          resolve({ code: error ? error.code : 0, stdout, stderr }),
        )
      }),
    async start(args: string[] = [], more = {}, entry = program) {
      const started = await startProcess(entry, { args, env: { ...env, ...more } })
      onTestFinished(async () => void (await started.kill()))
      return started
    },
    placeFile(source: string) {
      mkdirSync(DUEDAY_DATA)
      copyFileSync(source, file)
    },
    /** The test's own connection. */
    connect() {
      if (postgres) return postgres.database
      const database = openSqlite(file)
      onTestFinished(() => database.db.destroy())
      return database
    },
  }
}

/** Calls a running server. */
export async function send(url: string, body?: object, token?: string) {
  const response = await fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
    body: JSON.stringify(body),
  })
  return { status: response.status, body: (await response.json().catch(() => null)) as any }
}
