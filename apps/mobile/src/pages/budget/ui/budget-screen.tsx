import { useTranslation } from 'react-i18next'
import { StoreGate } from '@/entities/entry'
import { useUser } from '@/entities/session'
import { useStoreStatus } from '@/shared/store'
import { StackScreen } from '@/shared/ui/stack-screen'
import { BudgetForm } from './budget-form'

export function BudgetScreen() {
  const { t } = useTranslation('budget')
  const { defaultCurrency } = useUser()
  // The form starts from the saved limits, so it waits for them.
  if (useStoreStatus() === 'ready') return <BudgetForm currency={defaultCurrency} />
  return (
    <StackScreen title={t('editor.title')}>
      <StoreGate>{null}</StoreGate>
    </StackScreen>
  )
}
