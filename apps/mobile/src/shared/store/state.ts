import type { ReplicaState } from '@dueday/sync'
import { observable } from '@/shared/lib/observable'

export type StoreState = Partial<ReplicaState> & {
  /** Why the last sync failed, if it did. */
  failure?: Error
}

export const {
  get: getStore,
  set: setStore,
  subscribe: subscribeToStore,
} = observable<StoreState>({})
