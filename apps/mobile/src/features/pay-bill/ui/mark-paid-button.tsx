import type { DueDate, Expense } from '@dueday/domain'
import { useTranslation } from 'react-i18next'
import { dates } from '@/shared/lib/dates'
import { Button } from '@/shared/ui/button'
import { payableOf, setDueState } from '../model/payments'
import { useTicks } from '../model/use-ticks'

export function MarkPaidButton({ expense, next }: { expense: Expense; next: DueDate }) {
  const { t } = useTranslation('bills')
  const { shown, isTicked, tick } = useTicks(next)
  const paid = isTicked(shown.date)
  const date = dates.format(shown.date, 'short')
  return (
    <Button
      testID="mark-paid"
      variant={paid ? 'secondary' : 'primary'}
      icon="checkmark"
      label={t(paid ? 'entry.paidFor' : 'pay.markDatePaid', { date })}
      disabled={paid}
      className="opacity-100"
      onPress={() => tick(shown.date, () => setDueState(payableOf(expense, shown), 'paid'))}
    />
  )
}
