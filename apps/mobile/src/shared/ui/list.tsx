import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef, type ReactElement } from 'react'
import { useTabBarInset } from './tab-screen'
import { usePullToRefresh } from './use-pull-to-refresh'

export type ListProps<Item> = {
  items: readonly Item[]
  keyOf: (item: Item) => string
  renderRow: (item: Item) => ReactElement
  header?: ReactElement
  footer?: ReactElement | null
  empty: ReactElement
  /** When this changes the list goes back to its top. */
  view?: unknown
  onRefresh?: () => Promise<unknown>
  onEndReached?: () => unknown
  testID?: string
}

/** A list of any length, which draws only the rows that are near the screen. */
export function List<Item>({ renderRow, view, ...props }: ListProps<Item>) {
  const list = useRef<FlashListRef<Item>>(null)
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [view])

  return (
    <FlashList
      ref={list}
      testID={props.testID}
      data={props.items}
      keyExtractor={props.keyOf}
      renderItem={({ item }) => renderRow(item)}
      // Following a row through a new order would leave the list scrolled to nowhere.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={usePullToRefresh(props.onRefresh)}
      contentContainerStyle={{
        paddingBottom: useTabBarInset(),
        flexGrow: props.items.length > 0 ? 0 : 1,
      }}
      onEndReached={props.onEndReached}
      ListHeaderComponent={props.header}
      ListEmptyComponent={props.empty}
      ListFooterComponent={props.footer}
    />
  )
}
