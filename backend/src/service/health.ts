import { randomBytes } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import type { Health } from '@dueday/api'
import { databaseFileStore } from '../gateways/files'
import { outageBehind, type DatabaseOutage } from '../repository/database/failures'
import { ping } from '../repository/database/ping'
import type { Context } from './context'
import { failing, noteOutage, noteWorking } from './outages'
import { Refusal } from './refusal'
import { newToken } from './secrets'

const RECHECK_MS = 1000
// A few bytes would still fit into the free room of a page.
const TRIAL_WRITE_BYTES = 256 * 1024

const MESSAGES: Record<DatabaseOutage, string> = {
  database: 'The server can’t reach its database. Try again in a moment',
  storage: 'The server can’t save anything right now. Try again in a moment',
}

const CHECKS: Record<DatabaseOutage, (context: Context) => Promise<void>> = {
  database: ({ db }) => ping(db),
  storage: ({ transaction }) =>
    transaction(async (db) => {
      const key = newToken()
      await databaseFileStore.put(db, key, randomBytes(TRIAL_WRITE_BYTES))
      await databaseFileStore.remove(db, [key])
    }),
}

async function check(context: Context, outage: DatabaseOutage): Promise<void> {
  await CHECKS[outage](context)
  noteWorking(context, outage)
}

async function awaitRecovery(context: Context, outage: DatabaseOutage): Promise<void> {
  while (failing(context).includes(outage)) {
    await check(context, outage).catch(() => sleep(RECHECK_MS, undefined, { ref: false }))
  }
}

/** If the error comes from an outage of the database, notes that and returns what callers are told. */
export function databaseRefusal(context: Context, error: unknown): Refusal | undefined {
  const outage = outageBehind(error)
  if (!outage) return undefined
  if (!failing(context).includes(outage)) {
    setTimeout(awaitRecovery, RECHECK_MS, context, outage).unref()
  }
  noteOutage(context, outage, error)
  return new Refusal('unavailable', `${outage}_unavailable`, MESSAGES[outage])
}

/** For work that nobody waits for. An outage is logged once, and anything else with its stack. */
export function logFailure(context: Context, err: unknown, message: string): void {
  if (!databaseRefusal(context, err)) context.log.error({ err }, message)
}

/** Throws while the database cannot serve. Without mail, push or the gateway, the rest still works. */
export async function checkHealth(context: Context): Promise<Health> {
  await check(context, 'database')
  if (failing(context).includes('storage')) await check(context, 'storage')
  return { ok: true, failing: failing(context) }
}
