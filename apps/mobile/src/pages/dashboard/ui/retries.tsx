import type { Dashboard } from '@dueday/api'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { CustomerRow } from '@/entities/provider'
import { Button } from '@/shared/ui/button'
import { Card } from '@/shared/ui/card'
import { Section } from '@/shared/ui/section'

const SHOWN = 5

export function Retries({ dashboard: { retries, awaitingRetry } }: { dashboard: Dashboard }) {
  const { t } = useTranslation('billing')
  if (awaitingRetry === 0) return null
  const seeAll = awaitingRetry > SHOWN && (
    <Button
      small
      variant="ghost"
      label={t('dashboard.allPastDue', { count: awaitingRetry })}
      onPress={() => router.navigate('/customers?state=past_due')}
    />
  )
  return (
    <Section testID="retries" title={t('dashboard.awaitingRetry')} action={seeAll}>
      <Card rows>
        {retries.slice(0, SHOWN).map((customer) => (
          <CustomerRow key={customer.id} customer={customer} />
        ))}
      </Card>
    </Section>
  )
}
