// Ways to kill a process while it works. Each gives what the victim was in the middle of.
import { setTimeout as sleep } from 'node:timers/promises'
import type { ServerProcess } from '../../backend/src/testing/server-process'
import type { Installation } from './installation'
import type { Call } from './outside'
import type { Random } from './random'
import { until } from './until'

/**
 * Kills the caller of one of the service's next calls: before the service acts on it, before it
 * answers, or just after. The returned function takes the trap away.
 */
export function setTrap(
  site: Installation,
  random: Random,
  service: Call['service'],
  within: number,
) {
  const timing = random.pick(['unheard', 'unanswered', 'answered'] as const)
  let toSkip = random.below(within)
  let crashing: Promise<string[]> | undefined

  const remove = site.outside.intercept(service, async ({ pid }, perform) => {
    const victim = site.processes.find(({ child }) => child.pid === pid && !child.killed)
    if (!victim || toSkip-- !== 0) return perform()
    const answering = timing === 'unheard' ? undefined : perform()
    await answering?.catch(() => {})
    crashing = sleep(timing === 'answered' ? random.below(5) : 0).then(() => site.crash(victim))
    return timing === 'answered' ? answering : crashing
  })

  return async () => {
    remove()
    return crashing
  }
}

/** Kills the first process that is seen at `activity`, unless none is within a few seconds. */
export async function killDuring(
  site: Installation,
  activity: string,
  delayMs: number,
  among = site.processes,
) {
  const giveUpAt = performance.now() + 3000
  const isAtIt = (one: ServerProcess) => site.activityOf(one).includes(activity)
  const found = () => among.find(isAtIt) ?? performance.now() > giveUpAt
  const victim = await until(activity, found, 1)
  if (typeof victim === 'boolean') return undefined
  if (delayMs > 0) await sleep(delayMs)
  return site.crash(victim)
}
