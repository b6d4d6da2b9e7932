import { CURRENCY_CODES } from '@dueday/money'
import { LOCALE } from '@/shared/config/device'

const WIDELY_USED = ['USD', 'EUR', 'GBP']
const names = new Map<string, string>()

// Hermes has no Intl.DisplayNames, but its NumberFormat can spell a currency out.
function nameOf(currency: string): string {
  const name =
    names.get(currency) ??
    (2)
      .toLocaleString(LOCALE, { style: 'currency', currency, currencyDisplay: 'name' })
      .replace(/\p{Nd}[\p{Nd}.,٫]*/u, '')
      .trim()
      .replace(/^./u, (first) => first.toUpperCase())
  names.set(currency, name)
  return name
}

/** Every currency, `first` and the widely used on top. A name is worked out when it is read. */
export function currencyOptions(first: string) {
  return [...new Set([first, ...WIDELY_USED, ...CURRENCY_CODES])].map((code) => ({
    value: code,
    label: code,
    get hint() {
      return nameOf(code)
    },
  }))
}
