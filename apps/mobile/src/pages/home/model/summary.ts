import type { MonthTotals } from '@dueday/domain'
import type { Money } from '@dueday/money'

export interface CurrencySummary {
  currency: string
  total: number
  paid: number
  leftToPay: number
}

/**
 * The month by currency. The user's own comes first, unless everything is in others: a large zero
 * above their real bills would answer nothing.
 */
export function summarise(totals: MonthTotals, defaultCurrency: string) {
  const summaryOf = (currency: string): CurrencySummary => {
    const amountIn = (amounts: Money[]) =>
      amounts.find((money) => money.currency === currency)?.amountMinor ?? 0
    return {
      currency,
      total: amountIn(totals.total),
      paid: amountIn(totals.paid),
      leftToPay: amountIn(totals.leftToPay),
    }
  }
  const currencies = totals.total.map(({ currency }) => currency)
  const main = currencies.includes(defaultCurrency)
    ? defaultCurrency
    : (currencies[0] ?? defaultCurrency)
  return {
    main: summaryOf(main),
    others: currencies.filter((currency) => currency !== main).map(summaryOf),
    owed: totals.owedToUser.filter(({ amountMinor }) => amountMinor > 0),
  }
}
