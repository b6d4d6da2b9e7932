import { localDate, MINUTE_MS, type CalendarDate } from '@dueday/dates'
import { useSyncExternalStore } from 'react'
import { deviceTimeZone } from '@/shared/config/device'
import { currentReplica, getStore, subscribeToStore } from '@/shared/store'

/** Epoch milliseconds by the device's clock, corrected by the server's. */
export const now = (): number => currentReplica()?.now() ?? Date.now()

const today = () => localDate(now(), getStore().user?.timeZone ?? deviceTimeZone())

const listeners = new Set<() => void>()
let ticker: ReturnType<typeof setInterval> | undefined

function subscribe(listener: () => void) {
  listeners.add(listener)
  ticker ??= setInterval(() => listeners.forEach((notify) => notify()), MINUTE_MS)
  const unsubscribe = subscribeToStore(listener)
  return () => {
    unsubscribe()
    listeners.delete(listener)
    if (listeners.size > 0) return
    clearInterval(ticker)
    ticker = undefined
  }
}

/** The date in the user's zone. It turns at midnight while the app is open. */
export const useToday = (): CalendarDate => useSyncExternalStore(subscribe, today)
