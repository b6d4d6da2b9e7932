import type { CurrencyFigures } from '@dueday/api'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { dates } from '@/shared/lib/dates'
import { money } from '@/shared/lib/money'
import { Button } from '@/shared/ui/button'
import { Card } from '@/shared/ui/card'
import { Row } from '@/shared/ui/row'
import { Section } from '@/shared/ui/section'
import { Text } from '@/shared/ui/text'
import { RevenueBars } from './revenue-bars'

const SHOWN = 3

/** The year as bars, then the months since the first with any revenue, the latest first. */
export function Revenue({ title, figures }: { title: string; figures: CurrencyFigures }) {
  const { t } = useTranslation('billing')
  const [showsAll, setShowsAll] = useState(false)
  const { currency, revenueByMonth } = figures
  const first = revenueByMonth.findIndex(({ amountMinor }) => amountMinor > 0)
  if (first < 0) return null
  const months = revenueByMonth.slice(first).reverse()

  return (
    <Section testID={`revenue-${currency}`} title={title}>
      <Card rows>
        {months.length > 1 && <RevenueBars months={revenueByMonth} />}
        {months.slice(0, showsAll ? undefined : SHOWN).map((one, index) => (
          <Row
            key={one.month}
            testID={`revenue-${one.month}`}
            title={dates.format(one.month, 'month')}
            // Against a whole month, one that has just begun would always seem to have fallen.
            subtitle={index === 0 ? t('dashboard.soFar') : <Growth percent={one.growthPercent} />}
            value={money.format(one.amountMinor, currency)}
          />
        ))}
        {months.length > SHOWN && (
          <Button
            small
            testID="earlier-months"
            variant="ghost"
            icon={showsAll ? 'chevron-up' : 'chevron-down'}
            label={t(showsAll ? 'dashboard.fewerMonths' : 'dashboard.earlierMonths')}
            onPress={() => setShowsAll(!showsAll)}
          />
        )}
      </Card>
    </Section>
  )
}

function Growth({ percent }: { percent: number | null }) {
  const { t } = useTranslation('billing')
  if (percent === null) return null
  const rounded = Math.round(percent)
  const trend = rounded > 0 ? 'up' : rounded < 0 ? 'down' : 'level'
  return (
    <Text variant="muted" className={trend === 'up' ? 'text-success' : undefined}>
      {t(`dashboard.growth.${trend}`, { percent: Math.abs(rounded) })}
    </Text>
  )
}
