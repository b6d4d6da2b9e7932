import {
  decimalsOf,
  formatAmount,
  formatAmountInput,
  formatMoney,
  parseAmount,
} from '@dueday/money'
import { t } from 'i18next'
import { LOCALE } from '@/shared/config/device'

type Reading = { ok: true; amountMinor: number } | { ok: false; message: string }

/** Reads a money field's text, or says what is wrong with it. */
export function readAmount(text: string, currency: string, { allowZero = false } = {}): Reading {
  const parsed = parseAmount(text, currency, LOCALE)
  if (!parsed.ok) {
    const decimals = decimalsOf(currency)
    return { ok: false, message: t(`validation:amount.${parsed.problem}`, { currency, decimals }) }
  }
  if (parsed.amountMinor > 0 || allowZero) return parsed
  return { ok: false, message: t('validation:amountTooSmall') }
}

/** Amounts in the device's locale: `$5,000.00`, `5,000.00`, and `5000.00` for a field. */
export const money = {
  format: (minor: number, currency: string) => formatMoney(minor, currency, LOCALE),
  plain: (minor: number, currency: string) => formatAmount(minor, currency, LOCALE),
  input: (minor: number, currency: string) => formatAmountInput(minor, currency, LOCALE),
}
