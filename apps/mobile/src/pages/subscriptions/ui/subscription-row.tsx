import type { Subscription } from '@dueday/api'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { nextText, StandingBadge } from '@/entities/own-subscription'
import { now } from '@/shared/clock'
import { money } from '@/shared/lib/money'
import { Box } from '@/shared/ui/primitives'
import { Row } from '@/shared/ui/row'
import { Text } from '@/shared/ui/text'

export function SubscriptionRow({ subscription }: { subscription: Subscription }) {
  const { t } = useTranslation('payer')
  const { id, planName, businessName, amountMinor, currency, interval, state } = subscription
  return (
    <Row
      chevron
      testID="subscription-row"
      title={planName}
      subtitle={
        <Box className="gap-0.5">
          <Text variant="muted" numberOfLines={1}>
            {businessName}
          </Text>
          <Text variant="muted">{nextText(subscription, now())}</Text>
          {state !== 'active' && <StandingBadge subscription={subscription} />}
        </Box>
      }
      value={
        <>
          <Text variant="strong">{money.format(amountMinor, currency)}</Text>
          <Text variant="caption">{t(`per.${interval}`)}</Text>
        </>
      }
      onPress={() => router.push(`/subscription/${id}`)}
    />
  )
}
