import type { SubscriptionDetail } from '@dueday/api'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/shared/ui/button'
import { Card } from '@/shared/ui/card'
import { Section } from '@/shared/ui/section'
import { Text } from '@/shared/ui/text'
import { timelineOf } from '../model/timeline'
import { ChargeRow } from './charge-row'

const PAGE = 12

type Props = { subscription: SubscriptionDetail; reader: 'provider' | 'payer' }

export function ChargeHistory({ subscription, reader }: Props) {
  const { t } = useTranslation('billing')
  const [count, setCount] = useState(PAGE)
  const timeline = timelineOf(subscription)
  return (
    <Section title={t(`history.title.${reader}`)}>
      <Card rows={timeline.length > 0}>
        {timeline.length === 0 && <Text variant="muted">{t('history.none')}</Text>}
        {timeline.slice(0, count).map((charge) => (
          <ChargeRow key={charge.id} charge={charge} currency={subscription.currency} />
        ))}
        {timeline.length > count && (
          <Button
            small
            variant="ghost"
            label={t('history.earlier')}
            onPress={() => setCount(count + PAGE)}
          />
        )}
      </Card>
    </Section>
  )
}
