import type { User } from '@dueday/api'
import { openReplica, syncScheduler, type Replica, type SyncScheduler } from '@dueday/sync'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { focusManager } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { AppState } from 'react-native'
import { api, ApiError, setOnline, unwrap } from '@/shared/api'
import { getStore, setStore } from './state'
import { watchNetwork, watchOtherTabs } from './watchers'

let open: { replica: Replica; scheduler: SyncScheduler; stop: () => void } | undefined

export const currentScheduler = () => open?.scheduler

export function currentReplica(): Replica | undefined {
  return open?.replica
}

type AfterSync = (replica: Replica) => Promise<void>

async function syncAndReport(replica: Replica, afterSync: AfterSync): Promise<boolean> {
  const failure = await replica.sync().then(
    () => undefined,
    (error: Error) => error,
  )
  if (replica !== open?.replica) return false
  setOnline(!(failure instanceof ApiError && failure.isUnreachable))
  if (failure || getStore().failure) setStore({ ...getStore(), failure })
  // What fails here is tried again after the next sync.
  if (!failure) await afterSync(replica).catch(() => {})
  return !failure
}

function keepInSync(replica: Replica, scheduler: SyncScheduler) {
  const appState = AppState.addEventListener('change', (status) => {
    focusManager.setFocused(status === 'active')
    if (status === 'active') scheduler.resume()
    else scheduler.pause()
  })
  const stops = [
    () => appState.remove(),
    scheduler.pause,
    replica.subscribe(() => setStore({ ...getStore(), ...replica.getState() })),
    watchNetwork((connected) => {
      if (!connected) setOnline(false)
      void scheduler.request()
    }),
    watchOtherTabs(replica.getState().user.id, () => {
      replica.refresh().then(scheduler.request, () => {})
    }),
  ]
  return () => stops.forEach((stop) => stop())
}

/** Shows what this device holds of the user's account, and keeps it in step with the server. */
export async function openStore(user: User, afterSync: AfterSync) {
  const replica = await openReplica({
    user,
    storage: AsyncStorage,
    send: (body) => unwrap(api.POST('/sync', { body })),
    deviceNow: () => Date.now(),
    newId: randomUUID,
  })
  const scheduler = syncScheduler(() => syncAndReport(replica, afterSync))
  open = { replica, scheduler, stop: keepInSync(replica, scheduler) }
  setStore(replica.getState())
  scheduler.resume()
}

export async function closeStore(erase: Parameters<Replica['close']>[0]) {
  const closing = open
  open = undefined
  closing?.stop()
  setStore({})
  setOnline(true)
  await closing?.replica.close(erase)
}
