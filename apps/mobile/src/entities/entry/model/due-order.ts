import type { Commitment } from '@dueday/domain'
import { byNextDue } from './entry'

const orders = new WeakMap<Commitment[], Commitment[]>()
let last: Commitment[] = []

/** Sorted by `byNextDue`. It starts from the last order, which an edit leaves nearly right. */
export function inDueOrder(commitments: Commitment[]): Commitment[] {
  const known = orders.get(commitments)
  if (known) return known
  const added = new Set(commitments)
  const kept = last.filter((commitment) => added.delete(commitment))
  last = [...kept, ...added].sort(byNextDue)
  orders.set(commitments, last)
  return last
}
