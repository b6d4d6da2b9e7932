import type { CalendarDate } from '@dueday/dates'
import { isSeated, personName, type SplitView } from '@dueday/domain'
import type { Money } from '@dueday/money'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { actOnMember, amountsText, OfflineHint, settleUp } from '@/entities/split'
import { showToast } from '@/shared/lib/toasts'
import { ConfirmSheet } from '@/shared/ui/confirm-sheet'
import { OnlineButton } from '@/shared/ui/online-button'
import { Sheet } from '@/shared/ui/sheet'
import { Text } from '@/shared/ui/text'
import type { Member } from '../model/people'
import { ShareLinkButton } from './share-link-button'

type Props = {
  split: SplitView
  member: Member
  isOwner: boolean
  today: CalendarDate
  onClose: () => void
}

type Question = {
  title: string
  message: string
  confirmLabel: string
  destructive?: boolean
  onConfirm: () => unknown
}

export function MemberSheet({ split, member: { seat, balance }, isOwner, today, onClose }: Props) {
  const { t } = useTranslation('splits')
  const [question, setQuestion] = useState<Question>()
  if (question) return <ConfirmSheet open {...question} onClose={onClose} />

  const { email } = seat
  const person = personName(seat)
  const exit = seat.state === 'invited' ? 'withdraw' : 'remove'
  const send = (action: 'resend' | 'nudge', done: string) => async () => {
    await actOnMember(split.id, action, email)
    onClose()
    showToast(done)
  }

  function settleButton(owed: Money, waived: boolean) {
    const amount = amountsText([owed])
    const verb = waived
      ? 'waive'
      : owed.amountMinor < 0
        ? 'refunded'
        : isOwner
          ? 'received'
          : 'paid'
    const label = t(`person.${verb}`, { amount })
    const ask = () =>
      setQuestion({
        title: t(waived ? 'person.waiveTitle' : 'person.settleTitle', { amount }),
        message: t('person.settleMessage', { name: split.bill.name }),
        confirmLabel: label,
        onConfirm: async () => {
          await settleUp(split.id, { ...owed, waived, ...(isOwner && { email }) })
          showToast(t('person.settled'))
        },
      })
    return (
      <OnlineButton
        key={label}
        testID={waived ? 'waive-balance' : 'settle-balance'}
        variant={waived ? 'secondary' : 'primary'}
        label={label}
        action={ask}
      />
    )
  }

  function handleExit() {
    setQuestion({
      title: t(`person.${exit}Title`, { person }),
      message: t(`person.${exit}Message`),
      confirmLabel: t(`person.${exit}`),
      destructive: true,
      onConfirm: () => actOnMember(split.id, exit, email),
    })
  }

  const amounts = balance?.amounts ?? []
  const nudged = seat.nudgedOn === today
  return (
    <Sheet open testID="member-sheet" title={person} onClose={onClose}>
      {person !== email && <Text className="text-muted">{email}</Text>}
      <View className="gap-2">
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
        {amounts.map((owed) => settleButton(owed, false))}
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
        {isOwner &&
          amounts.filter((owed) => owed.amountMinor > 0).map((owed) => settleButton(owed, true))}
        {isOwner && isSeated(seat) && (
          <OnlineButton
            testID={exit}
            variant="ghost-danger"
            label={t(`person.${exit}`)}
            action={handleExit}
          />
        )}
        <OfflineHint />
      </View>
    </Sheet>
  )
}
