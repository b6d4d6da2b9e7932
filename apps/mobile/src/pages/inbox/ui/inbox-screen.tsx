import { useTranslation } from 'react-i18next'
import { markRead, useNotifications } from '@/entities/notification'
import { useAction } from '@/shared/lib/use-action'
import { syncNow, useStoreStatus } from '@/shared/store'
import { Button } from '@/shared/ui/button'
import { EmptyState } from '@/shared/ui/empty-state'
import { List } from '@/shared/ui/list'
import { ErrorState } from '@/shared/ui/query-state'
import { Loading } from '@/shared/ui/spinner'
import { StackScreen } from '@/shared/ui/stack-screen'
import { useOpenAlert } from '../model/use-open-alert'
import { AlertRow } from './alert-row'

export function InboxScreen() {
  const { t } = useTranslation(['account', 'common'])
  const alerts = useNotifications()
  const status = useStoreStatus()
  const openAlert = useOpenAlert()
  const unreadIds = alerts.filter((alert) => !alert.read).map((alert) => alert.id)
  const markAllRead = useAction(() => markRead(unreadIds))

  return (
    <StackScreen
      testID="inbox-screen"
      title={t('inbox.title')}
      scroll={false}
      actions={
        unreadIds.length > 0 && (
          <Button
            small
            testID="mark-all-read"
            variant="ghost"
            label={t('inbox.markAllRead')}
            {...markAllRead}
          />
        )
      }
    >
      <List
        items={alerts}
        keyOf={({ id }) => id}
        onRefresh={syncNow}
        renderRow={(item) => <AlertRow alert={item} onPress={() => openAlert(item)} />}
        empty={
          status === 'ready' ? (
            <EmptyState
              testID="inbox-empty"
              icon="notifications-outline"
              title={t('inbox.emptyTitle')}
              message={t('inbox.emptyMessage')}
            />
          ) : status === 'error' ? (
            <ErrorState message={t('common:needsNetwork')} onRetry={syncNow} />
          ) : (
            <Loading />
          )
        }
      />
    </StackScreen>
  )
}
