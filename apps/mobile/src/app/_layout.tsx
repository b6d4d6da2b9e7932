import '../../global.css'
import '@/shared/config/platform-setup'
import '@/shared/i18n/setup'
import { router, Stack, ThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { SessionProvider } from '@/entities/session'
import { LocalReminders } from '@/features/local-reminders'
import { alertHref } from '@/features/open-alert'
import { useNavigationTheme } from '@/shared/lib/use-navigation-theme'
import { KeyboardRoot } from '@/shared/ui/keyboard-root'
import { ToastHost } from '@/shared/ui/toast-host'

export { CrashScreen as ErrorBoundary } from '@/pages/crash'

export default function RootLayout() {
  return (
    <ThemeProvider value={useNavigationTheme()}>
      <KeyboardRoot>
        <SessionProvider>
          <StatusBar style="auto" />
          <Stack screenOptions={{ headerShown: false }} />
          <LocalReminders onOpen={(alert) => router.push(alert ? alertHref(alert) : '/')} />
          <ToastHost />
        </SessionProvider>
      </KeyboardRoot>
    </ThemeProvider>
  )
}
