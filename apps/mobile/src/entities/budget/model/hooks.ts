import { monthOf } from '@dueday/dates'
import { budgetFor, spendingIn, type Budget, type MonthSpending } from '@dueday/domain'
import { useDeferredValue, useMemo } from 'react'
import { useToday } from '@/shared/clock'
import { usePersonalData, useRecords } from '@/shared/store'

/** The budget in force this month. */
export function useBudget(): Budget | undefined {
  return budgetFor(useRecords('budget'), monthOf(useToday()))
}

/** This month's spending. It is added up after the tap that changed it has been answered. */
export function useSpending(currency: string): MonthSpending {
  const data = useDeferredValue(usePersonalData())
  const today = useToday()
  return useMemo(() => spendingIn(data, monthOf(today), currency, today), [data, today, currency])
}
