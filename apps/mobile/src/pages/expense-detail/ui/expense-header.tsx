import type { CalendarDate } from '@dueday/dates'
import { monthlyEquivalent, type ExpenseFields } from '@dueday/domain'
import { useTranslation } from 'react-i18next'
import { CategoryIcon } from '@/entities/category'
import { cycleText, dayText } from '@/entities/entry'
import { money } from '@/shared/lib/money'
import { Badge } from '@/shared/ui/badge'
import { MoneyFigure } from '@/shared/ui/money-figure'
import { Box } from '@/shared/ui/primitives'
import { Text } from '@/shared/ui/text'

export function ExpenseHeader({ fields, today }: { fields: ExpenseFields; today: CalendarDate }) {
  const { t } = useTranslation('bills')
  const { amountMinor, currency, autoPay } = fields
  const trialEnd = fields.status === 'trial' && fields.trialEndDate
  const cycle = cycleText(fields)
  const amount = money.format(monthlyEquivalent(amountMinor, fields), currency)
  return (
    <Box className="gap-3">
      <Box className="flex-row items-center gap-3">
        <CategoryIcon category={fields.category} size={48} />
        <Text testID="expense-name" variant="heading" className="flex-1">
          {fields.name}
        </Text>
      </Box>
      <Box>
        <MoneyFigure testID="expense-amount" amountMinor={amountMinor} currency={currency} />
        <Text className="text-muted">
          {fields.cycle === 'monthly' ? cycle : t('detail.monthly', { cycle, amount })}
        </Text>
      </Box>
      {trialEnd || autoPay ? (
        <Box className="flex-row flex-wrap gap-2">
          {trialEnd ? (
            <Badge
              tone="warning"
              icon="hourglass-outline"
              label={t('detail.trialUntil', { date: dayText(trialEnd, today) })}
            />
          ) : null}
          {autoPay && <Badge tone="primary" icon="sync" label={t('form.autoPay')} />}
        </Box>
      ) : null}
    </Box>
  )
}
