import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { usePullToRefresh } from './use-pull-to-refresh'

export type ScrollProps = {
  horizontal?: boolean
  className?: string
  contentContainerClassName: string
  contentContainerStyle?: { paddingBottom: number }
  /** Lets a keyboard scroll content that may hold no control. */
  tabIndex?: 0
  onRefresh?: () => Promise<unknown>
  children: ReactNode
}

export function Scroll({ onRefresh, ...props }: ScrollProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      refreshControl={usePullToRefresh(onRefresh)}
      {...props}
    />
  )
}
