import { balancesOf, seatsOf, type SplitView } from '@dueday/domain'
import { Redirect, router, useLocalSearchParams } from 'expo-router'
import { useEffect, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useUser } from '@/entities/session'
import { useSplitToday } from '@/entities/split'
import { syncNow, useRecord } from '@/shared/store'
import { Button } from '@/shared/ui/button'
import { EmptyState } from '@/shared/ui/empty-state'
import { Loading } from '@/shared/ui/spinner'
import { StackScreen } from '@/shared/ui/stack-screen'
import { DueDates } from './due-dates'
import { ExitButton } from './exit-button'
import { PayNextButton, useNextShare } from './pay-next-button'
import { People } from './people'
import { SplitHeader } from './split-header'
import { SplitNotices } from './split-notices'

export function SplitDetailScreen() {
  const { t } = useTranslation('splits')
  const { id } = useLocalSearchParams<{ id: string }>()
  const user = useUser()
  const split = useRecord('split', id)
  const [synced, setSynced] = useState(false)
  // Other people change a split, and the mail that led here may be ahead of this phone.
  useEffect(() => void syncNow().then(() => setSynced(true)), [id])

  if (split && seatsOf(split, user.id).at(-1)?.state === 'invited') {
    return <Redirect href={`/join/${id}`} />
  }
  if (split) return <SplitDetail split={split} userId={user.id} />
  return (
    <StackScreen title={t('detail.title')} backTo="/splits">
      {synced ? (
        <EmptyState
          testID="split-missing"
          icon="people-outline"
          title={t('detail.missingTitle')}
          message={t('detail.missingMessage')}
        >
          <Button label={t('detail.toSplits')} onPress={() => router.replace('/splits')} />
        </EmptyState>
      ) : (
        <Loading />
      )}
    </StackScreen>
  )
}

function SplitDetail({ split, userId }: { split: SplitView; userId: string }) {
  const { t } = useTranslation(['splits', 'common'])
  const today = useSplitToday(split)
  const balances = useMemo(() => balancesOf(split, today), [split, today])
  const next = useNextShare(split, userId, today)
  const mayEdit = split.ownerId === userId && split.status === 'running'

  return (
    <StackScreen
      testID="split-detail"
      title={t('detail.title')}
      backTo="/splits"
      onRefresh={syncNow}
      actions={
        mayEdit && (
          <Button
            small
            testID="edit-split"
            variant="ghost"
            icon="pencil"
            label={t('common:edit')}
            onPress={() => router.push(`/expense/${split.expenseId}/split`)}
          />
        )
      }
      footer={next && <PayNextButton split={split} next={next} />}
    >
      <SplitHeader {...{ split, userId, balances, today }} />
      <SplitNotices {...{ split, userId, today }} />
      <People {...{ split, userId, balances, today }} />
      <DueDates {...{ split, today }} />
      <ExitButton {...{ split, userId }} />
    </StackScreen>
  )
}
