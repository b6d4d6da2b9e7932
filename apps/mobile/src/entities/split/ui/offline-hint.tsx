import { useTranslation } from 'react-i18next'
import { useOnline } from '@/shared/api'
import { Text } from '@/shared/ui/text'

/** Says why the buttons beside it are disabled. */
export function OfflineHint() {
  const { t } = useTranslation('splits')
  return useOnline() ? null : (
    <Text testID="split-offline" variant="muted" className="text-center">
      {t('offline')}
    </Text>
  )
}
