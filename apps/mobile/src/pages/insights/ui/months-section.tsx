import type { MonthAmount } from '@dueday/domain'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { dates } from '@/shared/lib/dates'
import { money } from '@/shared/lib/money'
import { Button } from '@/shared/ui/button'
import { Card } from '@/shared/ui/card'
import { Box } from '@/shared/ui/primitives'
import { Section } from '@/shared/ui/section'
import { Text } from '@/shared/ui/text'
import { BarChart } from './bar-chart'
import { MonthReadout } from './month-readout'

export function MonthsSection({ months, currency }: { months: MonthAmount[]; currency: string }) {
  const { t } = useTranslation('insights')
  const [isListed, setListed] = useState(false)
  const [chosen, setChosen] = useState(months.length - 1)
  const spent = months[chosen]

  return (
    <Section title={t('months.title')}>
      <Card className="gap-2 pb-2">
        {spent && <MonthReadout spent={spent} before={months[chosen - 1]} currency={currency} />}
        <BarChart months={months} currency={currency} chosen={chosen} onChoose={setChosen} />
        <Text variant="muted">{t('months.hint')}</Text>
        {isListed &&
          [...months].reverse().map(({ month, amountMinor }) => (
            <Box
              key={month}
              testID={`spent-${month}`}
              accessible
              className="flex-row flex-wrap justify-between gap-x-3 border-t border-subtle pt-2"
            >
              <Text>{dates.format(month, 'monthYear')}</Text>
              <Text variant="strong">{money.format(amountMinor, currency)}</Text>
            </Box>
          ))}
        <Button
          small
          testID="toggle-amounts"
          variant="ghost"
          icon={isListed ? 'chevron-up' : 'chevron-down'}
          label={t(isListed ? 'months.hide' : 'months.show')}
          onPress={() => setListed(!isListed)}
        />
      </Card>
    </Section>
  )
}
