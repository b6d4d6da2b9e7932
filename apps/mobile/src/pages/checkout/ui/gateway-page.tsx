import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { WebView } from 'react-native-webview'
import { ErrorState } from '@/shared/ui/query-state'

// The web view hands an address outside this list to the system, so the refusing is done below.
const EVERY_ORIGIN = ['*']

/** The gateway's own page. It cannot lead anywhere else. */
export function GatewayPage({ url }: { url: string }) {
  const { t } = useTranslation('payer')
  const [failed, setFailed] = useState(false)
  const root = `${new URL(url).origin}/`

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
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={(request) => request.url.startsWith(root)}
      onError={() => setFailed(true)}
    />
  )
}
