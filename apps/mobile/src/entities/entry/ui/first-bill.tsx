import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useStore } from '@/shared/store'
import { Button } from '@/shared/ui/button'
import { EmptyState } from '@/shared/ui/empty-state'

export function FirstBill({ testID }: { testID: string }) {
  const { t } = useTranslation('bills')
  const isClosing = useStore(({ user }) => Boolean(user?.deletionRequestedAt))
  return (
    <EmptyState
      testID={testID}
      icon="calendar"
      title={t('empty.title')}
      message={t('empty.message')}
    >
      {!isClosing && (
        <Button icon="add" label={t('empty.action')} onPress={() => router.push('/expense/new')} />
      )}
    </EmptyState>
  )
}
