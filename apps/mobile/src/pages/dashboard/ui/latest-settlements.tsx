import type { Settlement } from '@dueday/api'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Button } from '@/shared/ui/button'
import { Card } from '@/shared/ui/card'
import { Section } from '@/shared/ui/section'
import { Text } from '@/shared/ui/text'
import { SettlementRow } from './settlement-row'

const SHOWN = 5

export function LatestSettlements({ settlements }: { settlements: Settlement[] }) {
  const { t } = useTranslation('billing')
  const seeAll = settlements.length > SHOWN && (
    <Button
      small
      testID="all-settlements"
      variant="ghost"
      label={t('settlements.all')}
      onPress={() => router.push('/settlements')}
    />
  )
  return (
    <Section title={t('settlements.title')} action={seeAll}>
      <Card rows={settlements.length > 0}>
        {settlements.length === 0 && <Text variant="muted">{t('settlements.emptyMessage')}</Text>}
        {settlements.slice(0, SHOWN).map((settlement) => (
          <SettlementRow key={settlement.id} {...settlement} />
        ))}
      </Card>
    </Section>
  )
}
