import type { PlanOffer } from '@dueday/api'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Button } from '@/shared/ui/button'
import { OfflineHint } from '@/shared/ui/offline-hint'
import { OnlineButton } from '@/shared/ui/online-button'

export function OfferAction({ offer: { id, subscriptionId } }: { offer: PlanOffer }) {
  const { t } = useTranslation('payer')
  if (subscriptionId) {
    return (
      <Button
        testID="view-subscription"
        label={t('offer.view')}
        onPress={() => router.replace(`/subscription/${subscriptionId}`)}
      />
    )
  }
  return (
    <>
      <OfflineHint />
      <OnlineButton
        testID="to-checkout"
        label={t('offer.continue')}
        action={() => router.push(`/checkout?planId=${id}`)}
      />
    </>
  )
}
