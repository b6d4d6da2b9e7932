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

export function Attempts({ customer }: { customer: SubscriptionDetail }) {
  const { t } = useTranslation('billing')
  const timeline = timelineOf(customer)
  return (
    <Section title={t('customer.attempts')}>
      <Card rows={timeline.length > 0}>
        {timeline.length === 0 && <Text variant="muted">{t('customer.noAttempts')}</Text>}
        {timeline.map(
          ({ id, result, failureReason, cause, periodDate, attemptedAt, amountMinor }) => (
            <Row
              key={id}
              testID="attempt"
              leading={<IconCircle size={32} {...MARKS[result]} />}
              title={failureReason ? t(`reason.${failureReason}`) : t(`customer.result.${result}`)}
              subtitle={[
                dates.instant(attemptedAt, 'dateTime'),
                t('customer.period', {
                  cause: t(`customer.cause.${cause}`),
                  date: dates.format(periodDate),
                }),
              ].join('\n')}
              value={money.format(amountMinor, customer.currency)}
            />
          ),
        )}
      </Card>
    </Section>
  )
}
