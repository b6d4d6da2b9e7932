import type { CalendarDate } from '@dueday/dates'
import type { PersonalData } from '@dueday/domain'
import { Redirect } from 'expo-router'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { FirstBill, StoreGate } from '@/entities/entry'
import { useUser } from '@/entities/session'
import { VerifyEmailOffer } from '@/features/verify-email'
import { useToday } from '@/shared/clock'
import { syncNow, rememberedCommitments, useScreenData } from '@/shared/store'
import { BelowFold } from '@/shared/ui/below-fold'
import { TabScreen } from '@/shared/ui/tab-screen'
import { BudgetBar } from '@/widgets/budget-bar'
import { DeletionNotice } from '@/widgets/deletion-notice'
import { InboxButton } from '@/widgets/inbox-button'
import { PastDueCards } from '@/widgets/past-due'
import { SplitsSummary } from '@/widgets/splits-summary'
import { AgendaSections } from './agenda-sections'
import { MonthSummary } from './month-summary'

export function HomeScreen() {
  return useUser().mode === 'provider' ? <Redirect href="/dashboard" /> : <Home />
}

// The router draws a screen again on every navigation.
const Home = memo(function Home() {
  const { t } = useTranslation('bills')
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
        <ThisMonth />
        <BelowFold>
          <SplitsSummary />
          <VerifyEmailOffer />
        </BelowFold>
      </StoreGate>
    </TabScreen>
  )
})

function ThisMonth() {
  return <Month data={useScreenData()} today={useToday()} />
}

const Month = memo(function Month({ data, today }: { data: PersonalData; today: CalendarDate }) {
  if (rememberedCommitments(data, today).length === 0) return <FirstBill testID="home-empty" />
  return (
    <>
      <MonthSummary data={data} today={today} />
      <AgendaSections data={data} today={today} />
      <BelowFold>
        <BudgetBar />
      </BelowFold>
    </>
  )
})
