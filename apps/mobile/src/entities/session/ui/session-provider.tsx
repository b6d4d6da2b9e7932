import { QueryClientProvider } from '@tanstack/react-query'
import { useEffect, type ReactNode } from 'react'
import { queryClient } from '@/shared/api'
import { watchSecret } from '../api/secret'
import { restoreSession } from '../model/session'

export function SessionProvider({ children }: { children: ReactNode }) {
  useEffect(() => {
    void restoreSession()
    return watchSecret(restoreSession)
  }, [])

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
}
