import type { Subscription } from '@dueday/api'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { accessEnd, cancelOwnSubscription } from '@/entities/own-subscription'
import { now } from '@/shared/clock'
import { showToast } from '@/shared/lib/toasts'
import { ConfirmSheet } from '@/shared/ui/confirm-sheet'
import { OnlineButton } from '@/shared/ui/online-button'

export function CancelButton({ subscription }: { subscription: Subscription }) {
  const { t } = useTranslation('payer')
  const [asking, setAsking] = useState(false)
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
    <>
      <OnlineButton
        testID="cancel-subscription"
        variant="ghost-danger"
        label={t('detail.cancel')}
        action={() => setAsking(true)}
      />
      <ConfirmSheet
        destructive
        open={asking}
        title={t('detail.cancelTitle', { name })}
        message={consequences.filter(Boolean).join(' ')}
        confirmLabel={t('detail.cancel')}
        cancelLabel={t('detail.keep')}
        onConfirm={handleConfirm}
        onClose={() => setAsking(false)}
      />
    </>
  )
}
