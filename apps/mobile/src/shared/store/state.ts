import type { ApiError } from '@dueday/api'
import type { ReplicaState } from '@dueday/sync'

export type StoreState = Partial<ReplicaState> & {
  /** Why the last sync failed, if it did. */
  failure?: ApiError | Error
}

let state: StoreState = {}
const listeners = new Set<() => void>()

export const getStore = () => state

export function setStore(next: StoreState) {
  state = next
  listeners.forEach((listener) => listener())
}

export function subscribeToStore(listener: () => void) {
  listeners.add(listener)
  return () => void listeners.delete(listener)
}
