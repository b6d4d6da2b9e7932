import { useTranslation } from 'react-i18next'
import { FirstBill, StoreGate, useCommitments } from '@/entities/entry'
import { VerifyEmailOffer } from '@/features/verify-email'
import { syncNow } from '@/shared/store'
import { TabScreen } from '@/shared/ui/tab-screen'
import { BudgetBar } from '@/widgets/budget-bar'
import { DeletionNotice } from '@/widgets/deletion-notice'
import { InboxButton } from '@/widgets/inbox-button'
import { PastDueCards } from '@/widgets/past-due'
import { SplitsSummary } from '@/widgets/splits-summary'
import { AgendaSections } from './agenda-sections'
import { MonthSummary } from './month-summary'

export function HomeScreen() {
  const { t } = useTranslation('bills')
  const commitments = useCommitments()
  return (
    <TabScreen
      testID="home-screen"
      title={t('home.title')}
      actions={<InboxButton />}
      onRefresh={syncNow}
    >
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
        <VerifyEmailOffer />
      </StoreGate>
    </TabScreen>
  )
}
