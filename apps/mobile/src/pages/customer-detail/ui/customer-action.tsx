import type { Subscription } from '@dueday/api'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { cancelCustomer, markPaidElsewhere } from '@/entities/provider'
import { money } from '@/shared/lib/money'
import { showToast } from '@/shared/lib/toasts'
import { ConfirmSheet } from '@/shared/ui/confirm-sheet'
import { OnlineButton } from '@/shared/ui/online-button'

const ACTIONS = {
  paidElsewhere: { run: markPaidElsewhere, variant: 'secondary', testID: 'paid-elsewhere' },
  cancel: { run: cancelCustomer, variant: 'ghost-danger', testID: 'cancel-customer' },
} as const

type Props = { kind: keyof typeof ACTIONS; customer: Subscription; offered: boolean }

/** An open question outlives its button, so that a refusal can still be read. */
export function CustomerAction({ kind, customer, offered }: Props) {
  const { t } = useTranslation('billing')
  const [isAsking, setIsAsking] = useState(false)
  const { run, ...look } = ACTIONS[kind]
  const amount = money.format(customer.amountMinor, customer.currency)
  return (
    <>
      {offered && (
        <OnlineButton
          {...look}
          label={t(`customer.${kind}.action`)}
          action={() => setIsAsking(true)}
        />
      )}
      <ConfirmSheet
        open={isAsking}
        destructive={kind === 'cancel'}
        title={t(`customer.${kind}.title`, { amount })}
        message={t(`customer.${kind}.message`)}
        confirmLabel={t(`customer.${kind}.confirm`)}
        cancelLabel={t(`customer.${kind}.keep`)}
        onConfirm={() => run(customer.id).then(() => showToast(t(`customer.${kind}.done`)))}
        onClose={() => setIsAsking(false)}
      />
    </>
  )
}
