import type { MonthlyCost } from '@dueday/domain'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { CategoryIcon } from '@/entities/category'
import { EntryRow } from '@/entities/entry'
import { Button } from '@/shared/ui/button'
import { Card } from '@/shared/ui/card'
import { Section } from '@/shared/ui/section'
import { Text } from '@/shared/ui/text'

const PAGE_SIZE = 20

export function ForeignSection({ costs, currency }: { costs: MonthlyCost[]; currency: string }) {
  const { t } = useTranslation('insights')
  const [shown, setShown] = useState(PAGE_SIZE)
  return (
    <Section testID="other-currencies" title={t('foreign.title')}>
      <Card className="pb-1.5">
        <Text variant="muted">{t('foreign.hint', { currency })}</Text>
        {costs.slice(0, shown).map((cost) => (
          <EntryRow
            key={cost.refId}
            leading={<CategoryIcon category={cost.category} />}
            entry={{ ...cost, amountMinor: cost.monthlyMinor }}
            subtitle={t('foreign.perMonth', { currency: cost.currency })}
          />
        ))}
      </Card>
      {costs.length > shown && (
        <Button
          variant="secondary"
          label={t('foreign.more')}
          onPress={() => setShown(shown + PAGE_SIZE)}
        />
      )}
    </Section>
  )
}
