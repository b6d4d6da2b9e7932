import { useTranslation } from 'react-i18next'
import { useOnline } from '@/shared/api'
import { Text } from '@/shared/ui/text'

export function PaymentsOfflineHint() {
  const { t } = useTranslation('payer')
  if (useOnline()) return null
  return <Text className="text-center text-sm">{t('offline')}</Text>
}
