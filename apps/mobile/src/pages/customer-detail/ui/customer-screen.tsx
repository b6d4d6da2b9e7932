import { isLive } from '@dueday/domain'
import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useCustomer } from '@/entities/provider'
import { QueryState } from '@/shared/ui/query-state'
import { StackScreen } from '@/shared/ui/stack-screen'
import { ChargeHistory } from '@/widgets/charge-history'
import { CustomerAction } from './customer-action'
import { CustomerHeader } from './customer-header'

export function CustomerScreen() {
  const { t } = useTranslation('billing')
  const query = useCustomer(useLocalSearchParams<{ id: string }>().id)
  return (
    <StackScreen
      testID="customer-screen"
      title={t('customer.title')}
      backTo="/customers"
      onRefresh={() => query.refetch({ throwOnError: true })}
    >
      <QueryState query={query}>
        {(customer) => (
          <>
            <CustomerHeader customer={customer} />
            <CustomerAction
              kind="paidElsewhere"
              customer={customer}
              offered={customer.state === 'past_due' && !customer.chargePending}
            />
            <CustomerAction kind="cancel" customer={customer} offered={isLive(customer.state)} />
            <ChargeHistory subscription={customer} reader="provider" />
          </>
        )}
      </QueryState>
    </StackScreen>
  )
}
