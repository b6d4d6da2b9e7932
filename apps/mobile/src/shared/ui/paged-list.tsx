import { FlashList } from '@shopify/flash-list'
import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { errorMessage } from '@/shared/lib/error-message'
import { Card } from './card'
import { ErrorState, QueryState } from './query-state'
import { Loading } from './spinner'
import { useTabBarInset } from './tab-screen'
import { usePullToRefresh } from './use-pull-to-refresh'

type Props<Item> = {
  query: UseInfiniteQueryResult<Item[]>
  renderRow: (item: Item) => ReactElement
  empty: ReactElement
}

/** A list of cards that asks the server for its next page as its end comes into view. */
export function PagedList<Item extends { id: string }>({ query, renderRow, empty }: Props<Item>) {
  const refreshControl = usePullToRefresh(() => query.refetch({ throwOnError: true }))
  const paddingBottom = useTabBarInset()
  const footer = query.isFetchNextPageError ? (
    <ErrorState message={errorMessage(query.error)} onRetry={query.fetchNextPage} />
  ) : query.hasNextPage ? (
    <Loading />
  ) : null

  return (
    <QueryState query={query}>
      {(items) => (
        <FlashList
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <Card rows className="mx-4 my-1.5">
              {renderRow(item)}
            </Card>
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          refreshControl={refreshControl}
          contentContainerStyle={{ paddingBottom }}
          onEndReached={() => query.hasNextPage && query.fetchNextPage()}
          ListEmptyComponent={empty}
          ListFooterComponent={footer}
        />
      )}
    </QueryState>
  )
}
