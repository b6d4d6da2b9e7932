import { monthlyCosts, spendingByMonth } from '@dueday/domain'
import { useIsFocused } from 'expo-router'
import { useMemo, useState } from 'react'
import { useUser } from '@/entities/session'
import { useToday } from '@/shared/clock'
import { rememberedCommitments, usePersonalData } from '@/shared/store'

/** A year is added up only while this tab shows, so that taps on the others do not wait for it. */
export function useInsights() {
  const latest = usePersonalData()
  const [data, setData] = useState(latest)
  if (useIsFocused() && data !== latest) setData(latest)
  const today = useToday()
  const currency = useUser().defaultCurrency

  return useMemo(
    () => ({
      currency,
      months: spendingByMonth(data, currency, today),
      ...monthlyCosts(rememberedCommitments(data, today), currency),
    }),
    [data, currency, today],
  )
}
