import type { Subscription } from '@dueday/api'
import { isLive } from '@dueday/domain'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { nextText, PlanHeader, StandingBadge } from '@/entities/own-subscription'
import { CancelButton } from '@/features/cancel-subscription'
import { now } from '@/shared/clock'
import { dates } from '@/shared/lib/dates'
import { Card } from '@/shared/ui/card'
import { Notice } from '@/shared/ui/notice'
import { OfflineHint } from '@/shared/ui/offline-hint'
import { OnlineButton } from '@/shared/ui/online-button'
import { Box } from '@/shared/ui/primitives'
import { Text } from '@/shared/ui/text'
import { PastDueCards } from '@/widgets/past-due'
import { OwnCharges } from './own-charges'

export function SubscriptionDetail({ subscription }: { subscription: Subscription }) {
  const { t } = useTranslation('payer')
  const { id, planId, state, createdAt } = subscription
  return (
    <>
      <PlanHeader name={subscription.planName} terms={subscription} />
      <PastDueCards only={id} />
      {state === 'failed' && (
        <Notice tone="danger" title={t('detail.failedTitle')} message={t('detail.failedMessage')} />
      )}
      <Card className="gap-2">
        <StandingBadge subscription={subscription} />
        {state !== 'past_due' && (
          <Text testID="next-charge" variant="strong">
            {nextText(subscription, now())}
          </Text>
        )}
        <Text variant="muted">
          {t('detail.since', { date: dates.instant(createdAt, 'medium') })}
        </Text>
      </Card>
      <Box className="gap-2">
        {state !== 'past_due' && <OfflineHint />}
        {(state === 'active' || state === 'trialing') && (
          <OnlineButton
            testID="update-card"
            variant="secondary"
            icon="card-outline"
            label={t('updateCard')}
            action={() => router.push(`/checkout?subscriptionId=${id}`)}
          />
        )}
        {isLive(state) ? (
          <CancelButton subscription={subscription} />
        ) : (
          <OnlineButton
            testID="subscribe-again"
            label={t('detail.again')}
            action={() => router.push(`/subscribe/${planId}`)}
          />
        )}
      </Box>
      <OwnCharges subscription={subscription} />
    </>
  )
}
