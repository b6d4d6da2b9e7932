import type { Money } from '@dueday/money'
import { money } from '@/shared/lib/money'
import { Text } from './text'

/** A screen's one big amount. A long one is set smaller, so that it never breaks across lines. */
export function MoneyFigure({ amountMinor, currency, testID }: Money & { testID?: string }) {
  const text = money.format(amountMinor, currency)
  const variant = text.length <= 10 ? 'figure' : text.length <= 13 ? 'title' : 'heading'
  return (
    <Text testID={testID} variant={variant} maxFontSizeMultiplier={1.2}>
      {text}
    </Text>
  )
}
