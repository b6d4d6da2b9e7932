import type { Line } from '@dueday/domain'
import { useTranslation } from 'react-i18next'
import { dates } from '@/shared/lib/dates'
import { money } from '@/shared/lib/money'
import { OfflineHint } from '@/shared/ui/offline-hint'
import { OnlineButton } from '@/shared/ui/online-button'
import { Box } from '@/shared/ui/primitives'
import { Sheet } from '@/shared/ui/sheet'
import { Text } from '@/shared/ui/text'
import { setShare, type ShareRef } from '../model/set-share'

type Props = {
  title: string
  share: ShareRef
  line: Line
  currency: string
  isOwner: boolean
  onClose: () => void
}

export function ShareSheet({ title, share, line, currency, isOwner, onClose }: Props) {
  const { t } = useTranslation('splits')
  const amount = money.format(line.owedMinor, currency)
  const set = (state: Parameters<typeof setShare>[1]) => () => setShare(share, state).then(onClose)

  return (
    <Sheet open testID="share-sheet" title={title} onClose={onClose}>
      {line.paidAt !== null && (
        <Text className="text-muted">
          {t('line.paidOn', { date: dates.instant(new Date(line.paidAt).toISOString()) })}
        </Text>
      )}
      <Box className="gap-2">
        {line.owedMinor > 0 && (
          <OnlineButton
            testID="share-pay"
            label={t(isOwner ? 'line.markReceived' : 'line.markPaid', { amount })}
            action={set('paid')}
          />
        )}
        {line.owedMinor > 0 && isOwner && (
          <OnlineButton
            testID="share-waive"
            variant="secondary"
            label={t('line.waive', { amount })}
            action={set('waived')}
          />
        )}
        {!share.untouched && (
          <OnlineButton
            testID="share-reopen"
            variant="secondary"
            label={t('line.reopen')}
            action={set('open')}
          />
        )}
        <OfflineHint />
      </Box>
    </Sheet>
  )
}
