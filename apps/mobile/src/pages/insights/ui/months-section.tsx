import type { MonthAmount } from '@dueday/domain'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { cn } from '@/shared/lib/cn'
import { dates } from '@/shared/lib/dates'
import { money } from '@/shared/lib/money'
import { Button } from '@/shared/ui/button'
import { Card } from '@/shared/ui/card'
import { Section } from '@/shared/ui/section'
import { Text } from '@/shared/ui/text'
import { BarChart } from './bar-chart'

export function MonthsSection({ months, currency }: { months: MonthAmount[]; currency: string }) {
  const { t } = useTranslation('insights')
  const [isListed, setListed] = useState(false)
  const thisMonth = money.format(months.at(-1)?.amountMinor ?? 0, currency)

  return (
    <Section title={t('months.title')}>
      <Card className="gap-3">
        <Text variant="muted">{t('months.hint')}</Text>
        <BarChart months={months} currency={currency} />
        <View className="flex-row flex-wrap gap-x-4 gap-y-1">
          <Key swatch="bg-primary" label={t('months.earlier')} />
          <Key swatch="bg-ink" label={t('months.current', { amount: thisMonth })} />
        </View>
        <Button
          testID="toggle-amounts"
          variant="secondary"
          label={t(isListed ? 'months.hide' : 'months.show')}
          onPress={() => setListed(!isListed)}
        />
        {isListed &&
          [...months].reverse().map(({ month, amountMinor }) => (
            <View
              key={month}
              testID={`spent-${month}`}
              accessible
              className="flex-row flex-wrap justify-between gap-x-3"
            >
              <Text>{dates.format(month, 'monthYear')}</Text>
              <Text variant="strong">{money.format(amountMinor, currency)}</Text>
            </View>
          ))}
      </Card>
    </Section>
  )
}

function Key({ swatch, label }: { swatch: string; label: string }) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <View className={cn('size-2.5 rounded-full', swatch)} />
      <Text variant="label" className="shrink">
        {label}
      </Text>
    </View>
  )
}
