import type { SplitView } from '@dueday/domain'
import type { Money } from '@dueday/money'
import { useTranslation } from 'react-i18next'
import { amountsText, settleUp } from '@/entities/split'
import { showToast } from '@/shared/lib/toasts'
import { ConfirmButton } from '@/shared/ui/confirm-button'

type Props = {
  split: SplitView
  amounts: Money[]
  /** Whose balance it is. Only the owner names another person. */
  email?: string
  waived?: boolean
  onSettled: () => void
}

/** One button for each currency of a balance. */
export function SettleButtons({ split, amounts, email, waived = false, onSettled }: Props) {
  const { t } = useTranslation('splits')
  const verbFor = ({ amountMinor }: Money) =>
    waived ? 'waive' : amountMinor < 0 ? 'refunded' : email ? 'received' : 'paid'

  async function handleSettle(owed: Money) {
    await settleUp(split.id, { ...owed, waived, email })
    onSettled()
    showToast(t('person.settled'))
  }

  return amounts.map((owed) => {
    const amount = amountsText([owed])
    return (
      <ConfirmButton
        key={owed.currency}
        testID={waived ? 'waive-balance' : 'settle-balance'}
        variant={waived ? 'secondary' : 'primary'}
        label={t(`person.${verbFor(owed)}`, { amount })}
        title={t(waived ? 'person.waiveTitle' : 'person.settleTitle', { amount })}
        message={t('person.settleMessage', { name: split.bill.name })}
        onConfirm={() => handleSettle(owed)}
      />
    )
  })
}
