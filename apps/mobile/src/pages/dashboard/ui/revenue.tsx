import type { CurrencyFigures } from '@dueday/api'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { dates } from '@/shared/lib/dates'
import { money } from '@/shared/lib/money'
import { Card } from '@/shared/ui/card'
import { ProgressBar } from '@/shared/ui/progress-bar'
import { Section } from '@/shared/ui/section'
import { Text } from '@/shared/ui/text'

/** The months since the first with any revenue, the latest first. */
export function Revenue({ title, figures }: { title: string; figures: CurrencyFigures }) {
  const first = figures.revenueByMonth.findIndex(({ amountMinor }) => amountMinor > 0)
  if (first < 0) return null
  const months = figures.revenueByMonth.slice(first).reverse()
  const best = Math.max(...months.map(({ amountMinor }) => amountMinor))
  return (
    <Section testID="revenue" title={title}>
      <Card className="gap-4">
        {months.map(({ month, amountMinor, growthPercent }) => (
          <View key={month} className="gap-1.5">
            <View className="flex-row flex-wrap items-center gap-x-2">
              <Text className="grow font-medium">{dates.format(month, 'month')}</Text>
              {growthPercent !== null && <Growth percent={Math.round(growthPercent)} />}
              <Text variant="strong">{money.format(amountMinor, figures.currency)}</Text>
            </View>
            <ProgressBar label={dates.format(month, 'monthYear')} value={amountMinor} max={best} />
          </View>
        ))}
      </Card>
    </Section>
  )
}

function Growth({ percent }: { percent: number }) {
  const { t } = useTranslation('billing')
  const trend = percent > 0 ? 'up' : percent < 0 ? 'down' : 'level'
  return (
    <Text variant="muted" className={trend === 'up' ? 'text-success' : undefined}>
      {t(`dashboard.growth.${trend}`, { percent: Math.abs(percent) })}
    </Text>
  )
}
