import type { Page } from '@dueday/api'
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'

const REFRESH_MS = 10_000
const PAGE_SIZE = 50

export const providerKey = (...parts: unknown[]) => ['provider', ...parts]

/** Asks again whenever its screen comes into view, and at intervals for as long as it stays. */
export function useLiveQuery<Data>(key: unknown[], queryFn: () => Promise<Data>) {
  return useQuery({
    queryKey: providerKey(...key),
    queryFn,
    subscribed: useIsFocused(),
    refetchInterval: REFRESH_MS,
  })
}

/** Asks again whenever its screen comes into view. A new filter keeps the old rows meanwhile. */
export function usePagedQuery<Item>(
  key: unknown[],
  readPage: (query: { limit: number; cursor?: string }) => Promise<Page<Item>>,
) {
  return useInfiniteQuery({
    queryKey: providerKey(...key),
    queryFn: ({ pageParam }) => readPage({ limit: PAGE_SIZE, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  })
}
