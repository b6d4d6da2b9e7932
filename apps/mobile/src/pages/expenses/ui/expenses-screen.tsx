import { memo, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { FirstBill, rememberedCommitments, StoreGate } from '@/entities/entry'
import { useToday } from '@/shared/clock'
import { usePersonalData } from '@/shared/store'
import { TabScreen, useTabBarInset } from '@/shared/ui/tab-screen'
import { useListView, type ListViewProps } from '../model/use-list-view'
import { ExpenseList } from './expense-list'
import { ListControls } from './list-controls'

export function ExpensesScreen() {
  const { t } = useTranslation('bills')
  return (
    <TabScreen testID="expenses-screen" title={t('list.title')} scroll={false}>
      <StoreGate>
        <Expenses {...useListView()} />
      </StoreGate>
    </TabScreen>
  )
}

// The screen is drawn again on every navigation, since it reads the link. The list need not be.
const Expenses = memo(function Expenses(props: ListViewProps) {
  const data = usePersonalData()
  const today = useToday()
  const commitments = useMemo(() => rememberedCommitments(data, today), [data, today])
  const paddingBottom = useTabBarInset()
  if (commitments.length === 0) {
    return (
      <ScrollView contentContainerClassName="grow px-4" contentContainerStyle={{ paddingBottom }}>
        <FirstBill testID="expenses-empty" />
      </ScrollView>
    )
  }
  return (
    <>
      <ListControls {...props} />
      <ExpenseList commitments={commitments} {...props} />
    </>
  )
})
