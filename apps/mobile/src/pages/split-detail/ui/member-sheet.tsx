import type { CalendarDate } from '@dueday/dates'
import { isSeated, personName, type SplitView } from '@dueday/domain'
import { useTranslation } from 'react-i18next'
import { actOnMember } from '@/entities/split'
import { showToast } from '@/shared/lib/toasts'
import { ConfirmButton } from '@/shared/ui/confirm-button'
import { OfflineHint } from '@/shared/ui/offline-hint'
import { OnlineButton } from '@/shared/ui/online-button'
import { Box } from '@/shared/ui/primitives'
import { Sheet } from '@/shared/ui/sheet'
import { Text } from '@/shared/ui/text'
import type { Member } from '../model/people'
import { SettleButtons } from './settle-buttons'
import { ShareLinkButton } from './share-link-button'

type Props = {
  split: SplitView
  member: Member
  isOwner: boolean
  today: CalendarDate
  onClose: () => void
}

export function MemberSheet({ split, member: { seat, balance }, isOwner, today, onClose }: Props) {
  const { t } = useTranslation('splits')
  const { email } = seat
  const person = personName(seat)
  const exit = seat.state === 'invited' ? 'withdraw' : 'remove'
  const send = (action: 'resend' | 'nudge', done: string) => async () => {
    await actOnMember(split.id, action, email)
    onClose()
    showToast(done)
  }

  const amounts = balance?.amounts ?? []
  const settling = { split, email: isOwner ? email : undefined, onSettled: onClose }
  const nudged = seat.nudgedOn === today
  return (
    <Sheet open testID="member-sheet" title={person} onClose={onClose}>
      {person !== email && <Text className="text-muted">{email}</Text>}
      <Box className="gap-2">
        <ShareLinkButton split={split} seat={seat} label={t('person.shareLink')} />
        {seat.inviteUrl && split.mailsInvitations && (
          <OnlineButton
            testID="resend"
            variant="secondary"
            icon="mail-outline"
            label={t('person.resend')}
            action={send('resend', t('person.resent'))}
          />
        )}
        <SettleButtons {...settling} amounts={amounts} />
        {isOwner && balance?.lateSince && seat.joined && (
          <OnlineButton
            testID="nudge"
            variant="secondary"
            icon="notifications-outline"
            disabled={nudged}
            label={t(nudged ? 'person.nudged' : 'person.nudge')}
            action={send('nudge', t('person.nudgeSent'))}
          />
        )}
        {isOwner && (
          <SettleButtons
            waived
            {...settling}
            amounts={amounts.filter((owed) => owed.amountMinor > 0)}
          />
        )}
        {isOwner && isSeated(seat) && (
          <ConfirmButton
            destructive
            testID={exit}
            label={t(`person.${exit}`)}
            title={t(`person.${exit}Title`, { person })}
            message={t(`person.${exit}Message`)}
            onConfirm={() => actOnMember(split.id, exit, email).then(onClose)}
          />
        )}
        <OfflineHint />
      </Box>
    </Sheet>
  )
}
