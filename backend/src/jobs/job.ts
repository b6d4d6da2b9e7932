import type { Context } from '../service/context'

/** Work that is due at instants stored in the database. Any number of processes may run it. */
export interface Job {
  name: string
  /** When its earliest work is due, or null if it has none. */
  nextAt(context: Context): Promise<number | null>
  /** Does one batch of the work that is due, moving each row's instant on, and returns its size. */
  runBatch(context: Context): Promise<number>
  /** It follows a request within moments, so the stand-in finishes it before it answers. */
  followsRequests?: boolean
  /** Waits for work that outlives its batch, when the process stops. */
  finish?(context: Context): Promise<void>
}

/** Returns how much work was done. */
export async function runIfDue(context: Context, job: Job): Promise<number> {
  const at = await job.nextAt(context)
  return at !== null && at <= context.clock.now() ? job.runBatch(context) : 0
}

/** Runs the jobs until nothing is due, the work that they make for each other included. */
export async function runUntilIdle(context: Context, jobs: Job[]): Promise<void> {
  for (let done = 1; done > 0;) {
    done = 0
    for (const job of jobs) done += await runIfDue(context, job)
  }
}
