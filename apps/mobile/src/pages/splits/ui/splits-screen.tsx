import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { InvitationRow, useOverview } from '@/entities/split'
import { syncNow, useStoreStatus } from '@/shared/store'
import { Button } from '@/shared/ui/button'
import { Card } from '@/shared/ui/card'
import { EmptyState } from '@/shared/ui/empty-state'
import { ErrorState } from '@/shared/ui/query-state'
import { Section } from '@/shared/ui/section'
import { Loading } from '@/shared/ui/spinner'
import { StackScreen } from '@/shared/ui/stack-screen'
import { DealingRow } from './dealing-row'
import { SplitRow } from './split-row'
import { Totals } from './totals'
import { VerifyNotice } from './verify-notice'

export function SplitsScreen() {
  const { t } = useTranslation(['splits', 'common'])
  const status = useStoreStatus()
  return (
    <StackScreen testID="splits-screen" title={t('list.title')} onRefresh={syncNow}>
      {status === 'loading' && <Loading />}
      {status === 'error' && <ErrorState message={t('common:needsNetwork')} onRetry={syncNow} />}
      {status === 'ready' && <Lists />}
    </StackScreen>
  )
}

function Lists() {
  const { t } = useTranslation('splits')
  const overview = useOverview()
  const { invitations, dealings, splits } = overview
  const sections = [
    {
      title: t('list.invitations'),
      rows: invitations.map((one) => <InvitationRow key={one.id} split={one} />),
    },
    {
      title: t('list.balances'),
      rows: dealings.map((one) => (
        <DealingRow key={one.person.userId ?? one.person.email} dealing={one} />
      )),
    },
    { title: t('list.bills'), rows: splits.map((one) => <SplitRow key={one.id} split={one} />) },
  ].filter(({ rows }) => rows.length > 0)

  return (
    <>
      {splits.length > 0 && <Totals overview={overview} />}
      {sections.map(({ title, rows }) => (
        <Section key={title} title={title}>
          <Card rows>{rows}</Card>
        </Section>
      ))}
      {sections.length === 0 && (
        <EmptyState
          testID="splits-empty"
          icon="people-outline"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
        >
          <Button label={t('list.toBills')} onPress={() => router.dismissTo('/expenses')} />
        </EmptyState>
      )}
      <VerifyNotice />
    </>
  )
}
