import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { errorMessage } from '@/shared/lib/error-message'
import { Card } from './card'
import { List } from './list'
import { ErrorState, QueryState } from './query-state'
import { Loading } from './spinner'

type Props<Item> = {
  query: UseInfiniteQueryResult<Item[]>
  renderRow: (item: Item) => ReactElement
  empty: ReactElement
}

/** A list of cards that asks the server for its next page as its end comes into view. */
export function PagedList<Item extends { id: string }>({ query, renderRow, empty }: Props<Item>) {
  const footer = query.isFetchNextPageError ? (
    <ErrorState message={errorMessage(query.error)} onRetry={query.fetchNextPage} />
  ) : query.hasNextPage ? (
    <Loading />
  ) : null

  return (
    <List
      items={query.data ?? []}
      keyOf={({ id }) => id}
      renderRow={(item) => (
        <Card rows className="mx-4 my-1.5">
          {renderRow(item)}
        </Card>
      )}
      empty={<QueryState query={query}>{() => empty}</QueryState>}
      footer={footer}
      onRefresh={() => query.refetch({ throwOnError: true })}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
    />
  )
}
