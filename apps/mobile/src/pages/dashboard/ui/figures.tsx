import type { CurrencyFigures, Dashboard } from '@dueday/api'
import { useTranslation } from 'react-i18next'
import { money } from '@/shared/lib/money'
import { useIsCramped } from '@/shared/lib/use-is-cramped'
import { Card } from '@/shared/ui/card'
import { MoneyFigure } from '@/shared/ui/money-figure'
import { Box } from '@/shared/ui/primitives'
import { Row } from '@/shared/ui/row'
import { Section } from '@/shared/ui/section'
import { Text } from '@/shared/ui/text'
import { Revenue } from './revenue'

export function Figures({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation('billing')
  const { currency } = dashboard
  const isCramped = useIsCramped()
  const tiles = {
    activeCustomers: String(dashboard.activeCustomers),
    mrr: money.format(dashboard.mrrMinor, currency),
    awaitingRetry: money.format(dashboard.awaitingRetryMinor, currency),
    recovered: money.format(dashboard.recoveredThisMonthMinor, currency),
  }
  return (
    <Box className="gap-4">
      <Box>
        <Text className="text-muted">{t('dashboard.collected')}</Text>
        <MoneyFigure
          testID="collected"
          amountMinor={dashboard.collectedThisMonthMinor}
          currency={currency}
        />
      </Box>
      <Box className="flex-row flex-wrap gap-3">
        {(Object.keys(tiles) as (keyof typeof tiles)[]).map((name) => (
          <Card key={name} className={isCramped ? 'w-full' : 'grow basis-2/5 gap-0.5'}>
            <Text testID={`figure-${name}`} variant={tiles[name].length > 10 ? 'label' : 'heading'}>
              {tiles[name]}
            </Text>
            <Text variant="muted">{t(`dashboard.${name}`)}</Text>
          </Card>
        ))}
      </Box>
    </Box>
  )
}

const AMOUNTS = [
  ['collected', 'collectedThisMonthMinor'],
  ['mrr', 'mrrMinor'],
  ['awaitingRetry', 'awaitingRetryMinor'],
  ['recovered', 'recoveredThisMonthMinor'],
] as const

/** Currencies are never converted, so each has figures of its own. */
export function OtherCurrency({ figures }: { figures: CurrencyFigures }) {
  const { t } = useTranslation('billing')
  const { currency } = figures
  return (
    <>
      <Section testID={`figures-${currency}`} title={t('dashboard.inCurrency', { currency })}>
        <Card rows>
          {AMOUNTS.map(([name, field]) => (
            <Row
              key={name}
              title={t(`dashboard.${name}`)}
              value={money.format(figures[field], currency)}
            />
          ))}
        </Card>
      </Section>
      <Revenue title={t('dashboard.revenueIn', { currency })} figures={figures} />
    </>
  )
}
