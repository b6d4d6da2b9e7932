import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Button } from '@/shared/ui/button'
import { EmptyState } from '@/shared/ui/empty-state'

export function FirstBill({ testID }: { testID: string }) {
  const { t } = useTranslation('bills')
  return (
    <EmptyState
      testID={testID}
      icon="calendar"
      title={t('empty.title')}
      message={t('empty.message')}
    >
      <Button icon="add" label={t('empty.action')} onPress={() => router.push('/expense/new')} />
    </EmptyState>
  )
}
