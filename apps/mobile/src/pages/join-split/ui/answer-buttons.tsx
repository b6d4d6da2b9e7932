import type { Invitation } from '@dueday/api'
import { useTranslation } from 'react-i18next'
import { answerInvitation } from '@/entities/split'
import { goBack } from '@/shared/lib/go-back'
import { showToast } from '@/shared/lib/toasts'
import { ConfirmButton } from '@/shared/ui/confirm-button'
import { OfflineHint } from '@/shared/ui/offline-hint'
import { OnlineButton } from '@/shared/ui/online-button'

type Props = { id: string; token?: string; invitation: Invitation }

export function AnswerButtons({ id, token, invitation: { name, ownerName } }: Props) {
  const { t } = useTranslation('splits')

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
      <ConfirmButton
        destructive
        testID="decline"
        variant="ghost"
        label={t('join.decline')}
        title={t('join.declineTitle', { name })}
        message={t('join.declineMessage', { owner: ownerName })}
        onConfirm={handleDecline}
      />
    </>
  )
}
