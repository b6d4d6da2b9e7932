import { monthlyCosts } from '@dueday/domain'
import { useIsFocused } from 'expo-router'
import { useMemo, useState } from 'react'
import { useUser } from '@/entities/session'
import { useToday } from '@/shared/clock'
import { rememberedCommitments, usePersonalData } from '@/shared/store'

export type Insights = ReturnType<typeof useInsights>

/** Follows the store only while this tab shows, so that taps on the others do not wait for it. */
export function useInsights() {
  const latest = usePersonalData()
  const [data, setData] = useState(latest)
  if (useIsFocused() && data !== latest) setData(latest)
  const today = useToday()
  const currency = useUser().defaultCurrency

  return useMemo(
    () => ({
      data,
      today,
      currency,
      ...monthlyCosts(rememberedCommitments(data, today), currency),
    }),
    [data, currency, today],
  )
}
