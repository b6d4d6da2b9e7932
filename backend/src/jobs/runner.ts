import { setMaxListeners } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'
import type { Context } from '../service/context'
import { logFailure } from '../service/health'
import { runIfDue, type Job } from './job'

// Jobs make work for each other, so one that has just had some looks again soon.
const FIRST_REST_MS = 50
const LONGEST_REST_MS = 400
const AFTER_FAILURE_MS = 3000

/**
 * Runs each job in a loop of its own, so that a hanging mail server delays no reminder. Returns the
 * function that stops them, which resolves once the batches in hand are finished.
 */
export function startJobs(context: Context, jobs: Job[]): () => Promise<void> {
  const stopping = new AbortController()
  const { signal } = stopping
  setMaxListeners(jobs.length, signal)
  const rest = (ms: number) => sleep(ms, undefined, { signal }).catch(() => {})

  const loops = jobs.map(async (job) => {
    let restMs = LONGEST_REST_MS
    while (!signal.aborted) {
      try {
        if ((await runIfDue(context, job)) > 0) {
          restMs = FIRST_REST_MS
        } else {
          await rest(restMs)
          restMs = Math.min(2 * restMs, LONGEST_REST_MS)
        }
      } catch (err) {
        logFailure(context, err, `The ${job.name} job failed and will try again`)
        await rest(AFTER_FAILURE_MS)
      }
    }
    await job.finish?.(context)
  })

  return async () => {
    stopping.abort()
    await Promise.all(loops)
  }
}
