import { decimalsOf } from './currencies'

const formats = new Map<string, Intl.NumberFormat>()

function numberFormat(locale: string, currency: string, look: 'money' | 'number' | 'input') {
  const key = `${locale} ${currency} ${look}`
  let format = formats.get(key)
  if (!format) {
    // Intl's own digit counts differ from ISO 4217 for HUF, IQD and others.
    const decimals = decimalsOf(currency)
    format = new Intl.NumberFormat(locale, {
      ...(look === 'money' && { style: 'currency', currency }),
      numberingSystem: 'latn',
      useGrouping: look !== 'input',
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    })
    formats.set(key, format)
  }
  return format
}

// Intl lays out the whole units and the fraction's digits are written over its zeros, so the amount
// is never a float. Hermes formats neither BigInt nor decimal strings.
function layOut(amountMinor: number, currency: string, format: Intl.NumberFormat): string {
  const decimals = decimalsOf(currency)
  if (decimals === 0) return format.format(amountMinor)
  const digits = String(Math.abs(amountMinor)).padStart(decimals + 1, '0')
  const whole = Number(digits.slice(0, -decimals))
  const text = format.format(amountMinor < 0 ? -whole : whole)
  const end = text.lastIndexOf('0') + 1
  return text.slice(0, end - decimals) + digits.slice(-decimals) + text.slice(end)
}

/** Amounts are shown in Latin digits, and some Arabic locales use other marks with those. */
export function usesDecimalComma(locale: string): boolean {
  return formatAmountInput(1, 'USD', locale).includes(',')
}

/** With the currency's sign: `$5,000.00`. */
export function formatMoney(amountMinor: number, currency: string, locale: string): string {
  return layOut(amountMinor, currency, numberFormat(locale, currency, 'money'))
}

/** Without the sign: `5,000.00`. */
export function formatAmount(amountMinor: number, currency: string, locale: string): string {
  return layOut(amountMinor, currency, numberFormat(locale, currency, 'number'))
}

/** As the text of a field that will be edited: `5000.00`. */
export function formatAmountInput(amountMinor: number, currency: string, locale: string): string {
  return layOut(amountMinor, currency, numberFormat(locale, currency, 'input'))
}
