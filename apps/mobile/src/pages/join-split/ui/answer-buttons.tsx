import type { Invitation } from '@dueday/api'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { answerInvitation, OfflineHint } from '@/entities/split'
import { goBack } from '@/shared/lib/go-back'
import { showToast } from '@/shared/lib/toasts'
import { ConfirmSheet } from '@/shared/ui/confirm-sheet'
import { OnlineButton } from '@/shared/ui/online-button'

type Props = { id: string; token?: string; invitation: Invitation }

export function AnswerButtons({ id, token, invitation: { name, ownerName } }: Props) {
  const { t } = useTranslation('splits')
  const [declining, setDeclining] = useState(false)

  // The screen leads on to the split by itself, once the store shows the seat as accepted.
  async function handleAccept() {
    await answerInvitation(id, 'accept', token)
    showToast(t('join.accepted', { name }))
  }

  async function handleDecline() {
    await answerInvitation(id, 'decline', token)
    goBack()
    showToast(t('join.declined'))
  }

  return (
    <>
      <OfflineHint />
      <OnlineButton testID="accept" label={t('join.accept')} action={handleAccept} />
      <OnlineButton
        testID="decline"
        variant="ghost"
        label={t('join.decline')}
        action={() => setDeclining(true)}
      />
      <ConfirmSheet
        destructive
        open={declining}
        title={t('join.declineTitle', { name })}
        message={t('join.declineMessage', { owner: ownerName })}
        confirmLabel={t('join.decline')}
        onConfirm={handleDecline}
        onClose={() => setDeclining(false)}
      />
    </>
  )
}
