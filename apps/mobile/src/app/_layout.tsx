import '../../global.css'
import '@/shared/config/platform-setup'
import '@/shared/i18n/setup'
import { router, ThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { restoreSession, SessionProvider } from '@/entities/session'
import { LocalReminders } from '@/features/local-reminders'
import { alertHref } from '@/features/open-alert'
import { useNavigationTheme } from '@/shared/lib/use-navigation-theme'
import { KeyboardRoot } from '@/shared/ui/keyboard-root'
import { Stack } from '@/shared/ui/navigators'
import { ToastHost } from '@/shared/ui/toast-host'

export { CrashScreen as ErrorBoundary } from '@/pages/crash'

// Reading the stored account begins now, while the navigators are first drawn.
void restoreSession()

export default function RootLayout() {
  return (
    <ThemeProvider value={useNavigationTheme()}>
      <KeyboardRoot>
        <SessionProvider>
          <StatusBar style="auto" />
          <Stack />
          <LocalReminders onOpen={(alert) => router.push(alert ? alertHref(alert) : '/')} />
          <ToastHost />
        </SessionProvider>
      </KeyboardRoot>
    </ThemeProvider>
  )
}
