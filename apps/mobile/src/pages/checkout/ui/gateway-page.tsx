import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { WebView } from 'react-native-webview'
import { useColors } from '@/shared/lib/use-colors'
import { Box } from '@/shared/ui/primitives'
import { ErrorState } from '@/shared/ui/query-state'
import { Loading } from '@/shared/ui/spinner'
import { useKeyboardHeight } from '@/shared/ui/use-keyboard-height'

// The web view hands an address outside this list to the system, so the refusing is done below.
const EVERY_ORIGIN = ['*']

const renderLoading = () => (
  <Box className="absolute inset-0 bg-page">
    <Loading />
  </Box>
)

/** The gateway's own page. It may hold frames, such as a bank's, but cannot lead anywhere else. */
export function GatewayPage({ url }: { url: string }) {
  const { t } = useTranslation('payer')
  const { page } = useColors()
  const covered = Math.max(useKeyboardHeight() - useSafeAreaInsets().bottom, 0)
  const [failed, setFailed] = useState(false)
  const root = `${new URL(url).origin}/`
  const handleFailure = () => setFailed(true)

  if (failed) {
    return <ErrorState message={t('checkout.pageFailed')} onRetry={() => setFailed(false)} />
  }
  return (
    <WebView
      incognito
      startInLoadingState
      testID="gateway-page"
      aria-label={t('checkout.page')}
      source={{ uri: url }}
      style={{ backgroundColor: page }}
      // iOS's web view keeps its fields above the keyboard. Android's does once it is made shorter.
      containerStyle={{ marginBottom: Platform.OS === 'android' ? covered : 0 }}
      renderLoading={renderLoading}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={(request) =>
        request.isTopFrame === false || request.url.startsWith(root)
      }
      onError={handleFailure}
      // The system ends a page's process when memory is short, which leaves the view blank.
      onContentProcessDidTerminate={handleFailure}
      onRenderProcessGone={handleFailure}
    />
  )
}
