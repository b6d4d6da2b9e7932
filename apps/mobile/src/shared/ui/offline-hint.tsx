import { useTranslation } from 'react-i18next'
import { useOnline } from '@/shared/api'
import { Text } from './text'

/** Says why the buttons beside it are disabled. */
export function OfflineHint() {
  const { t } = useTranslation('account')
  return useOnline() ? null : (
    <Text testID="offline-hint" className="text-center text-sm">
      {t('needsConnection')}
    </Text>
  )
}
