import type { Subscription } from '@dueday/api'
import { useTranslation } from 'react-i18next'
import { cancelCustomer, markPaidElsewhere } from '@/entities/provider'
import { money } from '@/shared/lib/money'
import { showToast } from '@/shared/lib/toasts'
import { ConfirmButton } from '@/shared/ui/confirm-button'

const ACTIONS = {
  paidElsewhere: { run: markPaidElsewhere, variant: 'secondary', testID: 'paid-elsewhere' },
  cancel: { run: cancelCustomer, destructive: true, testID: 'cancel-customer' },
} as const

type Props = { kind: keyof typeof ACTIONS; customer: Subscription; offered: boolean }

export function CustomerAction({ kind, customer, offered }: Props) {
  const { t } = useTranslation('billing')
  const { run, ...look } = ACTIONS[kind]
  const amount = money.format(customer.amountMinor, customer.currency)
  return (
    <ConfirmButton
      {...look}
      offered={offered}
      label={t(`customer.${kind}.action`)}
      title={t(`customer.${kind}.title`, { amount })}
      message={t(`customer.${kind}.message`)}
      confirmLabel={t(`customer.${kind}.confirm`)}
      cancelLabel={t(`customer.${kind}.keep`)}
      onConfirm={() => run(customer.id).then(() => showToast(t(`customer.${kind}.done`)))}
    />
  )
}
