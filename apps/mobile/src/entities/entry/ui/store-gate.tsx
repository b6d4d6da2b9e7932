import { useState, type ReactNode } from 'react'
import { errorMessage } from '@/shared/lib/error-message'
import { syncNow, useStore, useStoreStatus } from '@/shared/store'
import { ErrorState } from '@/shared/ui/query-state'
import { Loading } from '@/shared/ui/spinner'

/** Holds its children back until the account's records have reached this device. */
export function StoreGate({ children }: { children: ReactNode }) {
  const status = useStoreStatus()
  const failure = useStore((state) => state.failure)
  const [retrying, setRetrying] = useState(false)

  async function handleRetry() {
    setRetrying(true)
    await syncNow()
    setRetrying(false)
  }

  if (status === 'ready') return children
  if (status === 'loading' || retrying) return <Loading />
  return <ErrorState message={errorMessage(failure)} onRetry={handleRetry} />
}
