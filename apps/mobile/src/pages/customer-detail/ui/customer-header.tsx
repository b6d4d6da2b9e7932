import type { Subscription } from '@dueday/api'
import { useTranslation } from 'react-i18next'
import { customerName, nextStepText, priceText, StateBadge } from '@/entities/provider'
import { dates } from '@/shared/lib/dates'
import { Card } from '@/shared/ui/card'
import { Notice } from '@/shared/ui/notice'
import { Box } from '@/shared/ui/primitives'
import { Row } from '@/shared/ui/row'
import { Text } from '@/shared/ui/text'

export function CustomerHeader({ customer }: { customer: Subscription }) {
  const { t } = useTranslation('billing')
  const { state, failureReason, payerEmail } = customer
  const next = nextStepText(customer)
  const reason = state === 'past_due' && failureReason ? t(`reason.${failureReason}`) : undefined
  return (
    <Box className="gap-4">
      <Box>
        <Text variant="heading">{customerName(customer)}</Text>
        {payerEmail ? (
          <Text selectable variant="muted">
            {payerEmail}
          </Text>
        ) : null}
        <Text variant="muted">
          {t('customer.since', { date: dates.instant(customer.createdAt, 'medium') })}
        </Text>
      </Box>
      <Card rows>
        <Row
          title={customer.planName}
          subtitle={priceText(customer)}
          value={<StateBadge testID="customer-state" state={state} />}
        />
      </Card>
      {next && (
        <Notice
          testID="next-step"
          tone={reason ? 'warning' : 'primary'}
          icon="time"
          title={reason}
          message={next}
        />
      )}
    </Box>
  )
}
