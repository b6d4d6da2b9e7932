import type { Commitment } from '@dueday/domain'
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useCallback, useEffect, useMemo, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { useUser } from '@/entities/session'
import { useToday } from '@/shared/clock'
import { syncNow } from '@/shared/store'
import { Button } from '@/shared/ui/button'
import { EmptyState } from '@/shared/ui/empty-state'
import { useTabBarInset } from '@/shared/ui/tab-screen'
import { Text } from '@/shared/ui/text'
import { usePullToRefresh } from '@/shared/ui/use-pull-to-refresh'
import { filterCommitments, NO_FILTERS, sortCommitments } from '../model/list-view'
import type { ListViewProps } from '../model/use-list-view'
import { ExpenseCard } from './expense-card'

type Props = ListViewProps & { commitments: Commitment[] }

export function ExpenseList({ commitments, view, onChange }: Props) {
  const { t } = useTranslation('bills')
  const today = useToday()
  const { defaultCurrency } = useUser()
  const list = useRef<FlashListRef<Commitment>>(null)
  const sorted = useMemo(
    () => sortCommitments(commitments, view.sort, defaultCurrency),
    [commitments, view.sort, defaultCurrency],
  )
  const shown = useMemo(() => filterCommitments(sorted, view, today), [sorted, view, today])
  const count = commitments.length
  const renderItem = useCallback(
    ({ item }: { item: Commitment }) => <ExpenseCard item={item} today={today} />,
    [today],
  )

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [view])

  return (
    <FlashList
      ref={list}
      testID="expense-list"
      data={shown}
      keyExtractor={({ refId }) => refId}
      renderItem={renderItem}
      // Following a row through a new order would leave the list scrolled to nowhere.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={usePullToRefresh(syncNow)}
      contentContainerStyle={{ paddingBottom: useTabBarInset() }}
      ListHeaderComponent={
        <Text testID="expense-count" variant="muted" role="status" className="px-4 pb-1 pt-2">
          {shown.length === count
            ? t('list.count', { count })
            : t('list.countOf', { shown: shown.length, count })}
        </Text>
      }
      ListEmptyComponent={
        <EmptyState
          testID="no-match"
          icon="search"
          title={t('list.noMatch')}
          message={t('list.noMatchHint')}
        >
          <Button
            variant="secondary"
            label={t('list.clear')}
            onPress={() => onChange(NO_FILTERS)}
          />
        </EmptyState>
      }
    />
  )
}
