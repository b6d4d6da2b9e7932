import type { Dependency } from '@dueday/api'
import { describeProblem } from '../describe-problem'
import type { Context } from './context'

// Something that fails on and off gets a pair of lines in this time at most.
const QUIET_MS = 10_000

const FAILURES: Record<Dependency, string> = {
  database: 'The database does not answer. Requests get 503 and jobs wait until it does',
  storage: 'The database cannot write, as when its disk is full. Writes get 503 until it can',
  mail: 'Mail cannot be sent. It is kept and tried again',
  push: 'Pushes cannot be sent. They are kept and tried again',
  gateway: 'The payment gateway does not answer. Charges stay pending and are asked about again',
}

interface Outages {
  /** For each, whether its beginning is in the log. */
  current: Map<Dependency, boolean>
  loggedAt: Map<Dependency, number>
}

const known = new WeakMap<Context, Outages>()

/** What failed when this process last used it. */
export function failing(context: Context): Dependency[] {
  return [...(known.get(context)?.current.keys() ?? [])]
}

function firstCause(error: unknown): unknown {
  return error instanceof Error && error.cause ? firstCause(error.cause) : error
}

/** Logs one line for an outage, however many requests and jobs run into it. */
export function noteOutage(context: Context, dependency: Dependency, error: unknown): void {
  const outages = known.get(context) ?? { current: new Map(), loggedAt: new Map() }
  known.set(context, outages)
  if (outages.current.get(dependency)) return
  const now = context.clock.now()
  const logs = now - (outages.loggedAt.get(dependency) ?? -Infinity) >= QUIET_MS
  outages.current.set(dependency, logs)
  if (!logs) return
  outages.loggedAt.set(dependency, now)
  const cause = describeProblem(firstCause(error))
  context.log.error({ failing: dependency, cause }, FAILURES[dependency])
}

/** Cheap enough to call after every success. */
export function noteWorking(context: Context, dependency: Dependency): void {
  const current = known.get(context)?.current
  if (current?.get(dependency)) {
    context.log.warn({ recovered: dependency }, `The ${dependency} outage is over`)
  }
  current?.delete(dependency)
}
