import type { Commitment } from '@dueday/domain'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useUser } from '@/entities/session'
import { useToday } from '@/shared/clock'
import { syncNow } from '@/shared/store'
import { Button } from '@/shared/ui/button'
import { EmptyState } from '@/shared/ui/empty-state'
import { List } from '@/shared/ui/list'
import { Text } from '@/shared/ui/text'
import { filterCommitments, NO_FILTERS, sortCommitments } from '../model/list-view'
import type { ListViewProps } from '../model/use-list-view'
import { ExpenseCard } from './expense-card'

type Props = ListViewProps & { commitments: Commitment[] }

export function ExpenseList({ commitments, view, onChange }: Props) {
  const { t } = useTranslation('bills')
  const today = useToday()
  const { defaultCurrency } = useUser()
  const sorted = useMemo(
    () => sortCommitments(commitments, view.sort, defaultCurrency),
    [commitments, view.sort, defaultCurrency],
  )
  const shown = useMemo(() => filterCommitments(sorted, view, today), [sorted, view, today])
  const count = commitments.length

  return (
    <List
      testID="expense-list"
      items={shown}
      view={view}
      keyOf={({ refId }) => refId}
      renderRow={(item) => <ExpenseCard item={item} today={today} />}
      onRefresh={syncNow}
      header={
        <Text testID="expense-count" variant="muted" role="status" className="px-4 pb-1 pt-2">
          {shown.length === count
            ? t('list.count', { count })
            : t('list.countOf', { shown: shown.length, count })}
        </Text>
      }
      empty={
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
