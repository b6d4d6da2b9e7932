import type { Money } from '@dueday/money'
import { MoneyFigure } from '@/shared/ui/money-figure'
import { Box } from '@/shared/ui/primitives'
import { Text } from '@/shared/ui/text'

type Props = { label: string; amounts: Money[]; testID: string }

/** A screen's one big figure, with a line for each currency. The label says which way it goes. */
export function BigAmounts({ label, amounts, testID }: Props) {
  if (amounts.length === 0) return null
  return (
    <Box testID={testID} className="max-w-full">
      <Text className="text-muted">{label}</Text>
      {amounts.map(({ amountMinor, currency }) => (
        <MoneyFigure key={currency} amountMinor={Math.abs(amountMinor)} currency={currency} />
      ))}
    </Box>
  )
}
