import { useQuery } from '@tanstack/react-query'
import { router, useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StoreGate } from '@/entities/entry'
import { syncNow, useRecord } from '@/shared/store'
import { Button } from '@/shared/ui/button'
import { EmptyState } from '@/shared/ui/empty-state'
import { Loading } from '@/shared/ui/spinner'
import { StackScreen } from '@/shared/ui/stack-screen'
import { SubscriptionDetail } from './subscription-detail'

const PENDING_POLL_MS = 2000

export function SubscriptionDetailScreen() {
  const { t } = useTranslation('payer')
  const { id } = useLocalSearchParams<{ id: string }>()
  const subscription = useRecord('subscription', id)
  // One sync tells a record that is gone from one not yet here. More follow a pending charge.
  const { isPending } = useQuery({
    queryKey: ['subscription-sync', id],
    queryFn: () => syncNow().then(() => null),
    refetchInterval: subscription?.chargePending ? PENDING_POLL_MS : false,
    gcTime: 0,
  })

  return (
    <StackScreen
      testID="subscription-screen"
      title={t('detail.title')}
      backTo="/subscriptions"
      onRefresh={syncNow}
    >
      <StoreGate>
        {subscription && <SubscriptionDetail subscription={subscription} />}
        {!subscription && isPending && <Loading />}
        {!subscription && !isPending && (
          <EmptyState
            testID="subscription-gone"
            icon="card-outline"
            title={t('detail.goneTitle')}
            message={t('detail.goneMessage')}
          >
            <Button label={t('list.title')} onPress={() => router.dismissTo('/subscriptions')} />
          </EmptyState>
        )}
      </StoreGate>
    </StackScreen>
  )
}
