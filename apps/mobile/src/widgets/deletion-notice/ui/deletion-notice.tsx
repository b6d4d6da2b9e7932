import { useTranslation } from 'react-i18next'
import { useUser } from '@/entities/session'
import { dates } from '@/shared/lib/dates'
import { Notice } from '@/shared/ui/notice'

/** Shows only while the account awaits its purge. */
export function DeletionNotice() {
  const { t } = useTranslation('deletion')
  const { deletionRequestedAt } = useUser()
  if (!deletionRequestedAt) return null
  return (
    <Notice
      testID="deletion-notice"
      tone="warning"
      title={t('pending.title')}
      message={t('pending.message', { date: dates.instant(deletionRequestedAt, 'medium') })}
    />
  )
}
