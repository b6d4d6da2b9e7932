import type { Subscription } from '@dueday/api'
import { useTranslation } from 'react-i18next'
import { accessEnd, cancelOwnSubscription } from '@/entities/own-subscription'
import { now } from '@/shared/clock'
import { showToast } from '@/shared/lib/toasts'
import { ConfirmButton } from '@/shared/ui/confirm-button'

type Props = { subscription: Subscription; inList?: boolean }

export function CancelButton({ subscription, inList }: Props) {
  const { t } = useTranslation('payer')
  const { id, planName: name, chargePending } = subscription
  const date = accessEnd(subscription, now())
  const consequences = [
    t('detail.cancelMessage'),
    date && t('detail.cancelKeeps', { date }),
    chargePending && t('detail.cancelPending'),
  ]

  async function handleConfirm() {
    await cancelOwnSubscription(id)
    showToast(t('detail.cancelled', { name }))
  }

  return (
    <ConfirmButton
      destructive
      small={inList}
      testID={inList ? 'cancel-listed' : 'cancel-subscription'}
      label={t('detail.cancel')}
      title={t('detail.cancelTitle', { name })}
      message={consequences.filter(Boolean).join(' ')}
      cancelLabel={t('detail.keep')}
      onConfirm={handleConfirm}
    />
  )
}
