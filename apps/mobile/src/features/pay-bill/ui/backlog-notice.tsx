import type { CalendarDate } from '@dueday/dates'
import { currentFields, overdueDates, type Expense } from '@dueday/domain'
import { totalsByCurrency } from '@dueday/money'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { dayText } from '@/entities/entry'
import { money } from '@/shared/lib/money'
import { showError } from '@/shared/lib/toasts'
import { Button } from '@/shared/ui/button'
import { Notice } from '@/shared/ui/notice'
import { Box } from '@/shared/ui/primitives'
import { adoptAutoPay, settleBacklog } from '../model/payments'

export function BacklogNotice({ expense, today }: { expense: Expense; today: CalendarDate }) {
  const { t } = useTranslation('bills')
  const backlog = useMemo(() => overdueDates(expense, today), [expense, today])
  const [oldest] = backlog
  if (!oldest) return null

  const count = backlog.length
  const { autoPay, status } = currentFields(expense, today)
  const offersAutoPay = !autoPay && status !== 'cancelled'
  const amount = totalsByCurrency(backlog)
    .map(({ amountMinor, currency }) => money.format(amountMinor, currency))
    .join(' + ')

  return (
    <Notice
      testID="backlog"
      tone="danger"
      title={t('pay.backlogTitle', { count })}
      message={t('pay.backlogMessage', { amount, date: dayText(oldest.date, today) })}
    >
      {(count > 1 || offersAutoPay) && (
        <Box className="flex-row flex-wrap gap-2">
          {count > 1 && (
            <Button
              small
              testID="settle-all"
              className="grow"
              label={t('pay.settleAll', { count })}
              onPress={() => settleBacklog(expense.id, backlog).catch(showError)}
            />
          )}
          {offersAutoPay && (
            <Button
              small
              testID="adopt-auto-pay"
              variant="secondary"
              className="grow"
              label={t('pay.offerAutoPay')}
              onPress={() => adoptAutoPay(expense.id, backlog).catch(showError)}
            />
          )}
        </Box>
      )}
    </Notice>
  )
}
