import type { MonthAmount } from '@dueday/domain'
import { useTranslation } from 'react-i18next'
import { dates } from '@/shared/lib/dates'
import { money } from '@/shared/lib/money'
import { Box } from '@/shared/ui/primitives'
import { Text } from '@/shared/ui/text'

type Props = { spent: MonthAmount; before: MonthAmount | undefined; currency: string }

export function MonthReadout({ spent, before, currency }: Props) {
  const { t } = useTranslation('insights')
  const change = spent.amountMinor - (before?.amountMinor ?? 0)
  const direction = change === 0 ? 'same' : change > 0 ? 'more' : 'less'
  return (
    <Box testID="month-readout" accessible>
      <Text variant="muted">{dates.format(spent.month, 'monthYear')}</Text>
      <Text variant="heading">{money.format(spent.amountMinor, currency)}</Text>
      <Text variant="muted">
        {before
          ? t(`months.${direction}`, {
              amount: money.format(Math.abs(change), currency),
              month: dates.format(before.month, 'month'),
            })
          : t('months.first')}
      </Text>
    </Box>
  )
}
