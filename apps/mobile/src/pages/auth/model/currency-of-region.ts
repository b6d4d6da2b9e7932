import { CURRENCY_CODES } from '@dueday/money'

const EURO_AREA =
  'AD AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC ME MT NL PT SI SK SM'.split(' ')

// Where a country has several codes, such as a unit of account beside its money.
const AMONG_SEVERAL = ['BOB', 'CHF', 'CLP', 'COP', 'MXN', 'USD', 'UYU', 'VES']

/** A browser names its region but no currency. ISO 4217 codes begin with their country's code. */
export function currencyOfRegion(region: string | null): string | undefined {
  if (!region) return undefined
  if (EURO_AREA.includes(region)) return 'EUR'
  return [...AMONG_SEVERAL, ...CURRENCY_CODES].find((code) => code.startsWith(region))
}
