export interface Money {
  amountMinor: number
  currency: string
}

/** `amountMinor × numerator ÷ denominator` for non-negative integers, exact at any size. */
export function scaleAmount(
  amountMinor: number,
  numerator: number,
  denominator: number,
  rounding: 'down' | 'half-up',
): number {
  const product = BigInt(amountMinor) * BigInt(numerator)
  const divisor = BigInt(denominator)
  return Number(rounding === 'down' ? product / divisor : (2n * product + divisor) / (2n * divisor))
}

/** One total for each currency, in the order of their codes. */
export function totalsByCurrency(amounts: Iterable<Money>): Money[] {
  const totals = new Map<string, number>()
  for (const { amountMinor, currency } of amounts) {
    totals.set(currency, (totals.get(currency) ?? 0) + amountMinor)
  }
  return [...totals]
    .map(([currency, amountMinor]) => ({ amountMinor, currency }))
    .sort((a, b) => (a.currency < b.currency ? -1 : 1))
}
