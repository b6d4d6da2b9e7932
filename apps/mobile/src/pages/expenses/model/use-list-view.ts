import { router, useLocalSearchParams } from 'expo-router'
import { useEffect, useState } from 'react'
import { NO_FILTERS, STATUS_FILTERS, type ListView } from './list-view'

/** A link with `?status=` sets that filter and clears the others, once. */
export function useListView() {
  const linked = useLocalSearchParams<{ status?: string }>().status
  const [view, setView] = useState<ListView>({ ...NO_FILTERS, sort: 'due' })
  const change = (patch: Partial<ListView>) => setView((before) => ({ ...before, ...patch }))

  useEffect(() => {
    if (!linked) return
    const status = STATUS_FILTERS.find((each) => each === linked) ?? 'all'
    setView(({ sort }) => ({ ...NO_FILTERS, sort, status }))
    router.setParams({ status: undefined })
  }, [linked])

  return [view, change] as const
}
