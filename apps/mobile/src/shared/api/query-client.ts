import { onlineManager, QueryClient } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'

// Being online means that the backend answers, which sync finds out.
onlineManager.setEventListener(() => undefined)

export const setOnline = (online: boolean) => onlineManager.setOnline(online)

const subscribe = (listener: () => void) => onlineManager.subscribe(listener)

export const useOnline = () => useSyncExternalStore(subscribe, () => onlineManager.isOnline())

// A call fails at once or at its time-out, and the screen then offers a retry. It is never held back.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
})
