import type { CalendarDate } from '@dueday/dates'
import { billFields, isFormer, seatsOf, type SplitView } from '@dueday/domain'
import { useTranslation } from 'react-i18next'
import { Notice } from '@/shared/ui/notice'
import { ShareLinkButton } from './share-link-button'

type Props = { split: SplitView; userId: string; today: CalendarDate }

function whyStopped({ split, userId, today }: Props) {
  if (split.status !== 'running') return split.status
  if (seatsOf(split, userId).every(isFormer)) return 'gone'
  const { status } = billFields(split.bill, today)
  return status === 'paused' || status === 'cancelled' ? status : null
}

export function SplitNotices(props: Props) {
  const { t } = useTranslation('splits')
  const { split } = props
  const stopped = whyStopped(props)
  const unmailed = split.mailsInvitations ? [] : split.seats.filter(({ inviteUrl }) => inviteUrl)
  return (
    <>
      {stopped && (
        <Notice testID="split-stopped" tone="neutral" message={t(`detail.stopped.${stopped}`)} />
      )}
      {unmailed.length > 0 && (
        <Notice testID="no-mail" icon="link" message={t('detail.noMail')}>
          {unmailed.map((seat) => (
            <ShareLinkButton
              key={seat.id}
              split={split}
              seat={seat}
              label={t('person.shareWith', { person: seat.email })}
            />
          ))}
        </Notice>
      )}
    </>
  )
}
