import { useTranslation } from 'react-i18next'
import { FirstBill, useCommitments } from '@/entities/entry'
import { syncNow } from '@/shared/store'
import { StoreGate } from '@/shared/ui/store-gate'
import { TabScreen } from '@/shared/ui/tab-screen'
import { BudgetBar } from '@/widgets/budget-bar'
import { DeletionNotice } from '@/widgets/deletion-notice'
import { PastDueCards } from '@/widgets/past-due'
import { SplitsSummary } from '@/widgets/splits-summary'
import { AgendaSections } from './agenda-sections'
import { InboxButton } from './inbox-button'
import { MonthSummary } from './month-summary'

export function HomeScreen() {
  const { t } = useTranslation('bills')
  const commitments = useCommitments()
  return (
    <TabScreen testID="home-screen" title={t('home.title')} actions={<InboxButton />} onRefresh={syncNow}>
      <DeletionNotice />
      <StoreGate>
        <PastDueCards />
        {commitments.length === 0 ? (
          <>
            <SplitsSummary />
            <FirstBill testID="home-empty" />
          </>
        ) : (
          <>
            <MonthSummary />
            <AgendaSections commitments={commitments} />
            <BudgetBar />
            <SplitsSummary />
          </>
        )}
      </StoreGate>
    </TabScreen>
  )
}
