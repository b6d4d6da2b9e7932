import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { FirstBill, StoreGate, useCommitments } from '@/entities/entry'
import { TabScreen, useTabBarInset } from '@/shared/ui/tab-screen'
import { useListView } from '../model/use-list-view'
import { ExpenseList } from './expense-list'
import { ListControls } from './list-controls'

export function ExpensesScreen() {
  const { t } = useTranslation('bills')
  const commitments = useCommitments()
  const [view, changeView] = useListView()
  const paddingBottom = useTabBarInset()
  return (
    <TabScreen testID="expenses-screen" title={t('list.title')} scroll={false}>
      <StoreGate>
        {commitments.length === 0 ? (
          <ScrollView
            contentContainerClassName="grow px-4"
            contentContainerStyle={{ paddingBottom }}
          >
            <FirstBill testID="expenses-empty" />
          </ScrollView>
        ) : (
          <>
            <ListControls view={view} onChange={changeView} />
            <ExpenseList commitments={commitments} view={view} onChange={changeView} />
          </>
        )}
      </StoreGate>
    </TabScreen>
  )
}
