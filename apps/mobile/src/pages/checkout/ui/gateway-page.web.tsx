import { useTranslation } from 'react-i18next'

/** The sandbox lets the page send its form, but neither open windows nor lead the app away. */
export function GatewayPage({ url }: { url: string }) {
  const { t } = useTranslation('payer')
  return (
    <iframe
      data-testid="gateway-page"
      title={t('checkout.page')}
      src={url}
      sandbox="allow-forms allow-same-origin"
      style={{ flex: 1, width: '100%', border: 0 }}
    />
  )
}
