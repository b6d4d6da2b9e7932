import { useState } from 'react'
import { RefreshControl } from 'react-native'
import { showError } from '@/shared/lib/toasts'
import { useColors } from '@/shared/lib/use-colors'

/** The `refreshControl` of a list. It spins until `onRefresh` settles. */
export function usePullToRefresh(onRefresh?: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false)
  const { primary, card } = useColors()
  if (!onRefresh) return undefined

  async function handleRefresh() {
    setRefreshing(true)
    await onRefresh?.().catch(showError)
    setRefreshing(false)
  }

  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={handleRefresh}
      tintColor={primary}
      colors={[primary]}
      progressBackgroundColor={card}
    />
  )
}
