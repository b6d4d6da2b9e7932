import type { Checkout, CheckoutRequest } from '@dueday/api'
import { useQuery } from '@tanstack/react-query'
import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { openCheckout } from '@/entities/own-subscription'
import { Button } from '@/shared/ui/button'
import { EmptyState } from '@/shared/ui/empty-state'
import { QueryState } from '@/shared/ui/query-state'
import { StackScreen } from '@/shared/ui/stack-screen'
import { useAction } from '@/shared/lib/use-action'
import { useCheckoutState } from '../model/use-checkout-state'
import { GatewayPage } from './gateway-page'

export function CheckoutScreen() {
  const { t } = useTranslation('payer')
  const { planId, subscriptionId } = useLocalSearchParams<CheckoutRequest>()
  const query = useQuery({
    queryKey: ['checkout', planId, subscriptionId],
    queryFn: () => openCheckout({ planId, subscriptionId }),
    // A second checkout would replace the page, and the card that is being typed into it.
    staleTime: 'static',
    gcTime: 0,
  })

  return (
    <StackScreen
      testID="checkout-screen"
      title={subscriptionId ? t('updateCard') : t('checkout.title')}
      scroll={false}
      backTo={planId ? `/subscribe/${planId}` : '/subscriptions'}
    >
      <QueryState query={query}>
        {(checkout) => (
          <OpenCheckout
            key={checkout.id}
            checkout={checkout}
            onRestart={() => query.refetch({ throwOnError: true })}
          />
        )}
      </QueryState>
    </StackScreen>
  )
}

type Props = { checkout: Checkout; onRestart: () => Promise<unknown> }

function OpenCheckout({ checkout, onRestart }: Props) {
  const { t } = useTranslation('payer')
  const restart = useAction(onRestart)
  if (useCheckoutState(checkout.id) !== 'expired') return <GatewayPage url={checkout.url} />
  return (
    <EmptyState
      icon="time-outline"
      title={t('checkout.expiredTitle')}
      message={t('checkout.expiredMessage')}
    >
      <Button testID="restart-checkout" label={t('checkout.restart')} {...restart} />
    </EmptyState>
  )
}
