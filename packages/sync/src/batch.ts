import { MAX_EDITS_PER_SYNC } from '@dueday/api/client'
import type { QueueEntry } from './edit-queue'

/** At 3 bytes a character this is still under the server's 1 MB a request. */
const MAX_BATCH_CHARACTERS = 300_000

/** The oldest edits that fit in one request. */
export function nextBatch(waiting: QueueEntry[]): QueueEntry[] {
  const batch: QueueEntry[] = []
  let size = 0
  for (const entry of waiting.slice(0, MAX_EDITS_PER_SYNC)) {
    size += JSON.stringify(entry.edit).length
    if (size > MAX_BATCH_CHARACTERS && batch.length > 0) break
    batch.push(entry)
  }
  return batch
}
