import type { Commitment } from '@dueday/domain'
import { byNextDue } from './entry'

let last: { given: Commitment[]; sorted: Commitment[] } = { given: [], sorted: [] }

/** Sorted by `byNextDue`. It starts from the last order, which an edit leaves nearly right. */
export function inDueOrder(commitments: Commitment[]): Commitment[] {
  if (commitments !== last.given) {
    const added = new Set(commitments)
    const kept = last.sorted.filter((commitment) => added.delete(commitment))
    last = { given: commitments, sorted: [...kept, ...added].sort(byNextDue) }
  }
  return last.sorted
}
