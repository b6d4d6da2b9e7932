import type { QueuedEdit } from '@dueday/api'
import { REQUEST_TIMEOUT_MS } from '@dueday/api/client'

/** A difference under this is the request's time on its way, and says nothing about the clock. */
const LONGEST_TRANSIT_MS = 2 * REQUEST_TIMEOUT_MS

/**
 * For the server: gives each edit of one request, in order, its time by the server's clock.
 *
 * A device corrects its stamps by its last sync. If `sentAt` is still far from `now`, its clock has
 * been set since, before the edit or after it. The edit was made between that sync and now, so the
 * reading that fits is taken. No stamp is earlier than what the device had seen or had done before,
 * and none is in the future.
 */
export function editStamps(sentAt: number, now: number) {
  const clockError = Math.abs(now - sentAt) > LONGEST_TRANSIT_MS ? now - sentAt : 0
  let last = 0
  return ({ at, notBefore = 0 }: Pick<QueuedEdit, 'at' | 'notBefore'>): number => {
    const fits = (time: number) => time >= notBefore && time <= now
    const made = [at + clockError, at].find(fits) ?? at + clockError
    last = Math.min(Math.max(made, notBefore, last), now)
    return last
  }
}
