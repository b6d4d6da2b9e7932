import { spendingByMonth } from '@dueday/domain'
import { router } from 'expo-router'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/shared/ui/button'
import { EmptyState } from '@/shared/ui/empty-state'
import type { Insights } from '../model/use-insights'
import { CategoriesSection } from './categories-section'
import { ForeignSection } from './foreign-section'
import { MonthsSection } from './months-section'

export function Breakdown({ data, today, currency, categories, foreign }: Insights) {
  const { t } = useTranslation('insights')
  const months = useMemo(() => spendingByMonth(data, currency, today), [data, currency, today])
  const hasMonths = months.some(({ amountMinor }) => amountMinor > 0)
  const hasCosts = categories.length > 0

  return (
    <>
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
