import { isLive } from '@dueday/domain'
import { useQuery } from '@tanstack/react-query'
import { router, useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { readOffer } from '@/entities/own-subscription'
import { useRecords } from '@/shared/store'
import { Button } from '@/shared/ui/button'
import { EmptyState } from '@/shared/ui/empty-state'
import { QueryState } from '@/shared/ui/query-state'
import { StackScreen } from '@/shared/ui/stack-screen'
import { Offer } from './offer'
import { OfferAction } from './offer-action'

export function SubscribeScreen() {
  const { t } = useTranslation(['payer', 'common'])
  const { planId } = useLocalSearchParams<{ planId: string }>()
  const held = useRecords('subscription').find((one) => one.planId === planId && isLive(one.state))
  const query = useQuery({
    // Subscribing and cancelling both change what is on offer.
    queryKey: ['offer', planId, held?.id],
    queryFn: () => readOffer(planId),
    gcTime: 0,
  })

  return (
    <StackScreen
      testID="subscribe-screen"
      title={t('offer.title')}
      footer={
        query.data &&
        (query.data.subscriptionId || !query.data.archived) && <OfferAction offer={query.data} />
      }
    >
      <QueryState query={query}>
        {(offer) =>
          offer ? (
            <Offer offer={offer} />
          ) : (
            <EmptyState
              testID="offer-gone"
              icon="link-outline"
              title={t('offer.goneTitle')}
              message={t('offer.goneMessage')}
            >
              <Button label={t('common:notFound.home')} onPress={() => router.dismissTo('/')} />
            </EmptyState>
          )
        }
      </QueryState>
    </StackScreen>
  )
}
