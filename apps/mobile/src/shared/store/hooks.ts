import type { RecordKind, SyncedRecords } from '@dueday/api'
import type { PersonalData } from '@dueday/domain'
import { listOf, NO_RECORDS } from '@dueday/sync'
import { useIsFocused } from 'expo-router'
import { useDeferredValue, useSyncExternalStore } from 'react'
import { getStore, subscribeToStore, type StoreState } from './state'

/** `select` must return the same value for as long as what it reads is unchanged. */
export function useStore<Value>(select: (state: StoreState) => Value): Value {
  return useSyncExternalStore(subscribeToStore, () => select(getStore()))
}

export function useRecords<Kind extends RecordKind>(kind: Kind): SyncedRecords[Kind][] {
  return useStore(({ records = NO_RECORDS }) => listOf(records, kind))
}

export function useRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string | undefined,
): SyncedRecords[Kind] | undefined {
  return useStore(({ records }) => records?.[kind].get(id ?? ''))
}

let lastData: PersonalData | undefined

export function personalDataOf({ user, records = NO_RECORDS }: StoreState): PersonalData {
  const data: PersonalData = {
    userId: user?.id ?? '',
    timeZone: user?.timeZone ?? 'UTC',
    expenses: listOf(records, 'expense'),
    splits: listOf(records, 'split'),
    subscriptions: listOf(records, 'subscription'),
  }
  const fields = Object.keys(data) as (keyof PersonalData)[]
  if (!lastData || fields.some((field) => data[field] !== lastData?.[field])) lastData = data
  return lastData
}

export const usePersonalData = () => useStore(personalDataOf)

/** For a tab. While out of sight it follows at a low priority, and keeps no tap waiting. */
export function useScreenData(): PersonalData {
  const data = usePersonalData()
  const deferred = useDeferredValue(data)
  return useIsFocused() ? data : deferred
}

/**
 * `loading` until the account's records first reach this device, and `error` while they can't:
 * offer `syncNow` then. With either, an empty list does not mean that there is nothing.
 */
export function useStoreStatus(): 'loading' | 'error' | 'ready' {
  return useStore(({ loaded, failure, records }) => {
    if (loaded || records?.expense.size) return 'ready'
    return failure ? 'error' : 'loading'
  })
}
