import { monthOf } from '@dueday/dates'
import { budgetFor, spendingOf, type Budget, type MonthSpending } from '@dueday/domain'
import { useMemo } from 'react'
import { useToday } from '@/shared/clock'
import { monthEntries, useRecords, useScreenData } from '@/shared/store'

/** The budget in force this month. */
export function useBudget(): Budget | undefined {
  return budgetFor(useRecords('budget'), monthOf(useToday()))
}

/** This month's spending. */
export function useSpending(currency: string): MonthSpending {
  const entries = monthEntries(useScreenData(), useToday())
  return useMemo(() => spendingOf(entries, currency), [entries, currency])
}
