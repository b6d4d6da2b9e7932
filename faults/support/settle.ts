import { join } from 'node:path'
import { HOUR_MS } from '@dueday/dates'
import { createContext } from '../../backend/src/create-context'
import { allJobs } from '../../backend/src/features'
import { openPostgres } from '../../backend/src/repository/database/postgres'
import { openSqlite } from '../../backend/src/repository/database/sqlite'
import type { Installation } from './installation'
import { until } from './until'

const QUIET_MS = 200

/** Waits until the jobs have nothing to do for an hour, skipping the waits before their retries. */
export async function settle(site: Installation): Promise<void> {
  const { clock, location, outside, processes, activityOf } = site
  const database =
    site.database === 'sqlite'
      ? openSqlite(join(location, 'dueday.sqlite'))
      : openPostgres(location)
  const context = createContext(database, { clock })
  const horizon = clock.now() + HOUR_MS
  const isIdle = () =>
    performance.now() - outside.lastCallAt() > QUIET_MS &&
    processes.every((one) => !one.child.killed && activityOf(one).length === 0)

  async function nextWorkAt() {
    let earliest = Infinity
    for (const job of allJobs)
      earliest = Math.min(earliest, (await job.nextAt(context)) ?? Infinity)
    return earliest
  }

  await until('the jobs to finish', async () => {
    if (!isIdle()) return false
    // Asked twice, since one job may hand work to another between two of the questions.
    const at = Math.min(await nextWorkAt(), await nextWorkAt())
    if (at > horizon) return true
    if (at > clock.now() && isIdle()) clock.set(at)
    return false
  }).finally(() => database.db.destroy())
}
