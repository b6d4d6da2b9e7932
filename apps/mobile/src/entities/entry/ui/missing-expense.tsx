import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Button } from '@/shared/ui/button'
import { EmptyState } from '@/shared/ui/empty-state'
import { StackScreen } from '@/shared/ui/stack-screen'
import { StoreGate } from './store-gate'

/** The screen of an expense that the store does not hold, or does not hold yet. */
export function MissingExpense() {
  const { t } = useTranslation('bills')
  return (
    <StackScreen title={t('detail.title')} backTo="/expenses">
      <StoreGate>
        <EmptyState
          testID="expense-gone"
          icon="file-tray-outline"
          title={t('detail.goneTitle')}
          message={t('detail.goneMessage')}
        >
          <Button label={t('detail.goneAction')} onPress={() => router.dismissTo('/expenses')} />
        </EmptyState>
      </StoreGate>
    </StackScreen>
  )
}
