import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/shared/ui/button'
import { EmptyState } from '@/shared/ui/empty-state'
import { MoneyFigure } from '@/shared/ui/money-figure'
import { Text } from '@/shared/ui/text'
import { BudgetBar } from '@/widgets/budget-bar'
import { useInsights } from '../model/use-insights'
import { CategoriesSection } from './categories-section'
import { ForeignSection } from './foreign-section'
import { MonthsSection } from './months-section'

export function Overview() {
  const { t } = useTranslation('insights')
  const { currency, months, totalMinor, categories, foreign } = useInsights()
  const hasMonths = months.some(({ amountMinor }) => amountMinor > 0)
  const hasCosts = totalMinor > 0

  return (
    <>
      {hasCosts && (
        <View>
          <Text className="text-muted">{t('perMonth')}</Text>
          <MoneyFigure testID="monthly-cost" amountMinor={totalMinor} currency={currency} />
        </View>
      )}
      <BudgetBar />
      {hasMonths && <MonthsSection months={months} currency={currency} />}
      {hasCosts && <CategoriesSection categories={categories} currency={currency} />}
      {foreign.length > 0 && <ForeignSection costs={foreign} currency={currency} />}
      {!hasMonths && !hasCosts && (
        <EmptyState
          testID="insights-empty"
          icon="pie-chart"
          title={t('empty.title')}
          message={t('empty.message', { currency })}
        >
          <Button
            icon="add"
            label={t('empty.action')}
            onPress={() => router.push('/expense/new')}
          />
        </EmptyState>
      )}
    </>
  )
}
