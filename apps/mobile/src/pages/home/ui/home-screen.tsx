import { useTranslation } from 'react-i18next'
import { FirstBill, StoreGate, useCommitments } from '@/entities/entry'
import { VerifyEmailOffer } from '@/features/verify-email'
import { syncNow } from '@/shared/store'
import { TabScreen } from '@/shared/ui/tab-screen'
import { InboxButton } from '@/widgets/inbox-button'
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
      <StoreGate>
        {commitments.length === 0 ? (
          <>
            <SplitsSummary />
            <FirstBill testID="home-empty" />
          </>
        ) : (
          <>
            <MonthSummary />
            <AgendaSections commitments={commitments} />
            <SplitsSummary />
          </>
        )}
        <VerifyEmailOffer />
      </StoreGate>
    </TabScreen>
  )
}
