import { scaleAmount, type Money } from '@dueday/money'
import { OWNER_SEAT, type Arrangement } from './split'

/** 100%, in the hundredths that percentages are kept in. */
export const WHOLE_PERCENT = 10_000

export const sumOf = (values: number[]) => values.reduce((sum, value) => sum + value, 0)

/** The share of each of the arrangement's parts, in their order, rounded down. */
export function otherShares({ method, parts, price: agreed }: Arrangement, price: Money): number[] {
  const weights = parts.map(({ weight }) => weight)
  const outOf = (whole: number) =>
    weights.map((weight) => scaleAmount(price.amountMinor, weight, whole, 'down'))

  if (method === 'equal') {
    return weights.fill(scaleAmount(price.amountMinor, 1, parts.length + 1, 'down'))
  }
  if (method === 'percent') return outOf(WHOLE_PERCENT)
  // An amount means nothing in another currency, but its proportion does.
  if (price.currency !== agreed.currency) return outOf(agreed.amountMinor)
  const total = sumOf(weights)
  return total <= price.amountMinor ? weights : outOf(total)
}

/** Each seat's share, the owner's first. The others are rounded down and the owner holds the rest. */
export function divide(arrangement: Arrangement, price: Money): Map<number, number> {
  const shares = otherShares(arrangement, price)
  return new Map([
    [OWNER_SEAT, price.amountMinor - sumOf(shares)],
    ...arrangement.parts.map(({ seat }, index) => [seat, shares[index] ?? 0] as const),
  ])
}

/** Fixed shares restated in a new currency, in the proportions that they had at the old price. */
export function carriedOver(arrangement: Arrangement, before: Money, price: Money): Arrangement {
  const { method, parts } = arrangement
  if (method !== 'fixed' || price.currency === arrangement.price.currency) return arrangement
  const shares = divide(arrangement, before)
  const restated = (seat: number) =>
    scaleAmount(price.amountMinor, shares.get(seat) ?? 0, before.amountMinor, 'down')
  return { method, price, parts: parts.map(({ seat }) => ({ seat, weight: restated(seat) })) }
}
