import * as iso4217 from 'dinero.js/currencies'

// dinero.js counts the ariary and the ouguiya in fifths; ISO 4217 gives both two decimals.
const DECIMALS = new Map<string, number>(
  Object.values(iso4217).map(({ code, base, exponent }) => [code, base === 10 ? exponent : 2]),
)

export const CURRENCY_CODES: readonly string[] = [...DECIMALS.keys()].sort()

export const MAX_AMOUNT_MINOR = 999_999_999_999

export function isCurrency(code: string): boolean {
  return DECIMALS.has(code)
}

export function decimalsOf(currency: string): number {
  const decimals = DECIMALS.get(currency)
  if (decimals === undefined) throw new RangeError(`Unknown currency ${currency}`)
  return decimals
}
