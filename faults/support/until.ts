import { setTimeout as sleep } from 'node:timers/promises'

const PATIENCE_MS = 120_000

/** Asks until the answer is truthy. `what` completes "Gave up waiting for". */
export async function until<Found>(
  what: string,
  find: () => Found | Promise<Found>,
  everyMs = 50,
): Promise<NonNullable<Found>> {
  const giveUpAt = performance.now() + PATIENCE_MS
  while (performance.now() < giveUpAt) {
    const found = await find()
    if (found) return found
    await sleep(everyMs)
  }
  throw new Error(`Gave up waiting for ${what}`)
}
