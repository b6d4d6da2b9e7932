import { useTranslation } from 'react-i18next'
import { Button } from '@/shared/ui/button'

/** A phone opens mail links in its browser unless the server's domain vouches for the app. */
export function OpenInApp({ route }: { route: string }) {
  const { t } = useTranslation('account')
  if (!/Android|iPhone/.test(navigator.userAgent)) return null
  return (
    <Button
      testID="open-in-app"
      variant="ghost"
      icon="phone-portrait-outline"
      label={t('openInApp')}
      onPress={() => location.assign(`dueday:/${route}`)}
    />
  )
}
