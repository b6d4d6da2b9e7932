import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useUnsyncedCount } from '@/entities/session'
import { useOnline } from '@/shared/api'
import { showError } from '@/shared/lib/toasts'
import { currentReplica, syncNow, useStore } from '@/shared/store'
import { Box } from '@/shared/ui/primitives'
import { useLasting } from '../model/use-lasting'
import { RefusedEdits } from './refused-edits'
import { StatusLine } from './status-line'

/** An ordinary sync takes less, and must not make the screen jump. */
const SLOW_SYNC_MS = 3000

export function SyncStatus() {
  const { t } = useTranslation('sync')
  const paddingTop = useSafeAreaInsets().top
  const online = useOnline()
  const waiting = useUnsyncedCount()
  const slow = useLasting(waiting > 0, SLOW_SYNC_MS)
  const failing = useStore(({ failure }) => failure !== undefined)
  const trouble = useStore((state) => state.trouble)
  const refused = useStore((state) => state.refused?.length ?? 0)
  const [reviewing, setReviewing] = useState(false)
  if (reviewing && refused === 0) setReviewing(false)

  const stuck = !online || failing
  if (!stuck && !slow && !trouble && refused === 0) return null
  const waitingText = waiting > 0 ? t('waiting', { count: waiting }) : undefined

  return (
    <Box testID="sync-status" className="bg-page" style={{ paddingTop }}>
      {stuck ? (
        <StatusLine
          testID={online ? 'sync-failing' : 'offline-banner'}
          tone="warning"
          icon="cloud-offline"
          message={t(online ? 'notSyncing' : 'offline')}
          detail={waitingText}
          action={{ label: t('retry'), onPress: syncNow }}
        />
      ) : null}
      {!stuck && slow && waitingText ? (
        <StatusLine testID="sync-slow" tone="primary" icon="cloud-upload" message={waitingText} />
      ) : null}
      {trouble ? (
        <StatusLine
          testID="store-trouble"
          tone="warning"
          icon="alert-circle"
          message={t(`trouble.${trouble}`)}
          action={{
            label: t('dismiss'),
            onPress: () => currentReplica()?.dismissTrouble().catch(showError),
          }}
        />
      ) : null}
      {refused > 0 ? (
        <StatusLine
          testID="refused-banner"
          tone="danger"
          icon="alert-circle"
          message={t('refused.banner', { count: refused })}
          action={{ label: t('review'), onPress: () => setReviewing(true) }}
        />
      ) : null}
      <RefusedEdits open={reviewing} onClose={() => setReviewing(false)} />
    </Box>
  )
}
