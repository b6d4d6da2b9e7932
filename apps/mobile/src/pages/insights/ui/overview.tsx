import { useTranslation } from 'react-i18next'
import { BelowFold } from '@/shared/ui/below-fold'
import { MoneyFigure } from '@/shared/ui/money-figure'
import { Box } from '@/shared/ui/primitives'
import { Text } from '@/shared/ui/text'
import { BudgetBar } from '@/widgets/budget-bar'
import { useInsights } from '../model/use-insights'
import { Breakdown } from './breakdown'

export function Overview() {
  const { t } = useTranslation('insights')
  const insights = useInsights()
  const { totalMinor, currency } = insights

  return (
    <>
      {totalMinor > 0 && (
        <Box>
          <Text className="text-muted">{t('perMonth')}</Text>
          <MoneyFigure testID="monthly-cost" amountMinor={totalMinor} currency={currency} />
        </Box>
      )}
      <BudgetBar />
      <BelowFold>
        <Breakdown {...insights} />
      </BelowFold>
    </>
  )
}
