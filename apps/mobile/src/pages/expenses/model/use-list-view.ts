import { router, useLocalSearchParams } from 'expo-router'
import { useCallback, useEffect, useState } from 'react'
import { NO_FILTERS, STATUS_FILTERS, type ListView } from './list-view'

export type ListViewProps = { view: ListView; onChange: (patch: Partial<ListView>) => void }

/** A link with `?status=` sets that filter and clears the others, once. */
export function useListView(): ListViewProps {
  const linked = useLocalSearchParams<{ status?: string }>().status
  const [view, setView] = useState<ListView>({ ...NO_FILTERS, sort: 'due' })
  const onChange = useCallback(
    (patch: Partial<ListView>) => setView((before) => ({ ...before, ...patch })),
    [],
  )

  const [followed, setFollowed] = useState<string>()
  if (linked !== followed) {
    setFollowed(linked)
    const status = STATUS_FILTERS.find((each) => each === linked) ?? 'all'
    if (linked) onChange({ ...NO_FILTERS, status })
  }

  useEffect(() => {
    if (linked) router.setParams({ status: undefined })
  }, [linked])

  return { view, onChange }
}
