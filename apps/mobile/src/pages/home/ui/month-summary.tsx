import type { CalendarDate } from '@dueday/dates'
import { monthTotals, type PersonalData } from '@dueday/domain'
import { useTranslation } from 'react-i18next'
import { useUser } from '@/entities/session'
import { dates } from '@/shared/lib/dates'
import { money } from '@/shared/lib/money'
import { monthEntries } from '@/shared/store'
import { Card } from '@/shared/ui/card'
import { MoneyFigure } from '@/shared/ui/money-figure'
import { Box } from '@/shared/ui/primitives'
import { ProgressBar } from '@/shared/ui/progress-bar'
import { Text } from '@/shared/ui/text'
import { summarise, type CurrencySummary } from '../model/summary'

export function MonthSummary({ data, today }: { data: PersonalData; today: CalendarDate }) {
  const { t } = useTranslation('bills')
  const totals = monthTotals(data, today, monthEntries(data, today))
  const { main, others, owed } = summarise(totals, useUser().defaultCurrency)
  const { currency } = main

  return (
    <Box className="gap-3">
      <Box>
        <Text className="text-muted">
          {t('home.total', { month: dates.format(today, 'month') })}
        </Text>
        <MoneyFigure testID="month-total" amountMinor={main.total} currency={currency} />
      </Box>
      <Card className="gap-3">
        <ProgressBar
          label={t('home.progress')}
          value={main.paid}
          max={main.total}
          color="success"
        />
        <Box className="flex-row flex-wrap justify-between gap-x-4 gap-y-2">
          <Figure
            testID="month-paid"
            label={t('home.paid')}
            text={money.format(main.paid, currency)}
          />
          <Figure
            testID="month-left"
            label={t('home.leftToPay')}
            text={money.format(main.leftToPay, currency)}
          />
          {owed.length > 0 && (
            <Figure
              testID="month-owed"
              label={t('home.owed')}
              text={owed.map((each) => money.format(each.amountMinor, each.currency)).join('\n')}
            />
          )}
        </Box>
        {others.map((other) => (
          <OtherCurrency key={other.currency} {...other} />
        ))}
      </Card>
    </Box>
  )
}

function Figure({ label, text, testID }: { label: string; text: string; testID: string }) {
  return (
    <Box className="grow">
      <Text variant="muted">{label}</Text>
      <Text variant="strong" testID={testID}>
        {text}
      </Text>
    </Box>
  )
}

function OtherCurrency({ currency, total, paid, leftToPay }: CurrencySummary) {
  const { t } = useTranslation('bills')
  const format = (amountMinor: number) => money.format(amountMinor, currency)
  return (
    <Box testID={`month-${currency}`} className="border-t border-subtle pt-3">
      <Box className="flex-row flex-wrap justify-between gap-x-3">
        <Text className="font-medium">{t('home.otherCurrency', { currency })}</Text>
        <Text variant="strong">{format(total)}</Text>
      </Box>
      <Text variant="muted">
        {t('home.otherProgress', { paid: format(paid), left: format(leftToPay) })}
      </Text>
    </Box>
  )
}
