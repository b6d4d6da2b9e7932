import type { Commitment } from '@dueday/domain'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { FirstBill, StoreGate } from '@/entities/entry'
import { useToday } from '@/shared/clock'
import { rememberedCommitments, useScreenData } from '@/shared/store'
import { Scroll } from '@/shared/ui/scroll'
import { TabScreen, useTabBarInset } from '@/shared/ui/tab-screen'
import { useListView, type ListViewProps } from '../model/use-list-view'
import { ExpenseList } from './expense-list'
import { ListControls } from './list-controls'

export function ExpensesScreen() {
  const commitments = rememberedCommitments(useScreenData(), useToday())
  return <Expenses commitments={commitments} {...useListView()} />
}

type Props = ListViewProps & { commitments: Commitment[] }

// The screen is drawn again on every navigation, since it reads the link. Its content need not be.
const Expenses = memo(function Expenses({ commitments, ...list }: Props) {
  const { t } = useTranslation('bills')
  const paddingBottom = useTabBarInset()
  return (
    <TabScreen testID="expenses-screen" title={t('list.title')} scroll={false}>
      <StoreGate>
        {commitments.length > 0 ? (
          <>
            <ListControls {...list} />
            <ExpenseList commitments={commitments} {...list} />
          </>
        ) : (
          <Scroll contentContainerClassName="grow px-4" contentContainerStyle={{ paddingBottom }}>
            <FirstBill testID="expenses-empty" />
          </Scroll>
        )}
      </StoreGate>
    </TabScreen>
  )
})
