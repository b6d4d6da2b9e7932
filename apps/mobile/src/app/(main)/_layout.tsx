import { useEffect, useState } from 'react'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { useSession } from '@/entities/session'
import { SignInRedirect } from '@/pages/auth'
import { prepareExpenseForm } from '@/pages/expense-form'
import { loadControls } from '@/shared/ui/load-controls'
import { Stack } from '@/shared/ui/navigators'
import { Box } from '@/shared/ui/primitives'
import { Loading } from '@/shared/ui/spinner'
import { SyncStatus } from '@/widgets/sync-status'

export { CrashScreen as ErrorBoundary } from '@/pages/crash'

/** By then the first screen is drawn, and is being read. */
const IDLE_MS = 800

/** Every route under this folder needs a session. */
export default function MainLayout() {
  const { status } = useSession()
  const [wasSignedIn, setWasSignedIn] = useState(false)
  if (status === 'signed-in' && !wasSignedIn) setWasSignedIn(true)

  useEffect(() => {
    const timer = setTimeout(() => {
      loadControls()
      prepareExpenseForm()
    }, IDLE_MS)
    return () => clearTimeout(timer)
  }, [])

  if (status === 'loading') return <Loading />
  // The screen that one person left is not a link for the next to return to.
  if (status === 'signed-out') return <SignInRedirect keepLink={!wasSignedIn} />
  return (
    <Box className="flex-1 bg-page">
      <SyncStatus />
      {/* Measured again here, so that screens under a banner leave no room for the status bar. */}
      <SafeAreaProvider>
        <Stack />
      </SafeAreaProvider>
    </Box>
  )
}
