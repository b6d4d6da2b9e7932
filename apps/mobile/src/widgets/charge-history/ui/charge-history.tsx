import type { SubscriptionDetail } from '@dueday/api'
import { useTranslation } from 'react-i18next'
import { dates } from '@/shared/lib/dates'
import { money } from '@/shared/lib/money'
import { Card } from '@/shared/ui/card'
import { IconCircle } from '@/shared/ui/icon'
import { Row } from '@/shared/ui/row'
import { Section } from '@/shared/ui/section'
import { Text } from '@/shared/ui/text'
import { timelineOf } from '../model/timeline'

const MARKS = {
  success: { name: 'checkmark', color: 'success' },
  failed: { name: 'close', color: 'danger' },
  pending: { name: 'time', color: 'primary' },
} as const

type Props = { subscription: SubscriptionDetail; reader: 'provider' | 'payer' }

export function ChargeHistory({ subscription, reader }: Props) {
  const { t } = useTranslation('billing')
  const timeline = timelineOf(subscription)
  return (
    <Section title={t(`history.title.${reader}`)}>
      <Card rows={timeline.length > 0}>
        {timeline.length === 0 && <Text variant="muted">{t('history.none')}</Text>}
        {timeline.map(
          ({ id, result, failureReason, cause, periodDate, attemptedAt, amountMinor }) => (
            <Row
              key={id}
              testID="attempt"
              leading={<IconCircle size={32} {...MARKS[result]} />}
              title={failureReason ? t(`reason.${failureReason}`) : t(`history.result.${result}`)}
              subtitle={[
                dates.instant(attemptedAt, 'dateTime'),
                t('history.period', {
                  cause: t(`history.cause.${cause}`),
                  date: dates.format(periodDate),
                }),
              ].join('\n')}
              value={money.format(amountMinor, subscription.currency)}
            />
          ),
        )}
      </Card>
    </Section>
  )
}
