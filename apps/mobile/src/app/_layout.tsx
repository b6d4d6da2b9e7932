import '../../global.css'
import '@/shared/config/platform-setup'
import '@/shared/i18n/setup'
import { Stack, ThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { useNavigationTheme } from '@/shared/lib/use-navigation-theme'
import { KeyboardRoot } from '@/shared/ui/keyboard-root'
import { ToastHost } from '@/shared/ui/toast-host'

export { CrashScreen as ErrorBoundary } from '@/pages/crash'

export default function RootLayout() {
  return (
    <ThemeProvider value={useNavigationTheme()}>
      <KeyboardRoot>
        <StatusBar style="auto" />
        <Stack screenOptions={{ headerShown: false }} />
        <ToastHost />
      </KeyboardRoot>
    </ThemeProvider>
  )
}
