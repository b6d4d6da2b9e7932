import fc from 'fast-check'
import { expect, it } from 'vitest'
import { CURRENCY_CODES, decimalsOf } from './currencies'
import { formatMoney } from './format'

it.each([
  [1500, 'JPY', 'en-US', '¥1,500'],
  [500_000, 'USD', 'en-US', '$5,000.00'],
  [5, 'USD', 'en-US', '$0.05'],
  [-5, 'USD', 'en-US', '-$0.05'],
  [1234, 'KWD', 'en-US', 'KWD 1.234'],
  [123_456, 'HUF', 'en-US', 'HUF 1,234.56'],
  [123_456, 'MGA', 'en-US', 'MGA 1,234.56'],
  [500_000, 'EUR', 'de-DE', '5.000,00 €'],
])('shows %i %s in %s as %s', (amount, currency, locale, text) => {
  expect(formatMoney(amount, currency, locale).replace(/\s/g, ' ')).toBe(text)
})

it('agrees with Intl given the exact decimal, at any size', () => {
  const locales = fc.constantFrom('en-US', 'en-IN', 'de-CH', 'fr-FR', 'ar-EG', 'ja-JP')
  const amounts = fc.oneof(fc.integer({ min: -2000, max: 2000 }), fc.maxSafeInteger())
  fc.assert(
    fc.property(
      amounts,
      fc.constantFrom(...CURRENCY_CODES),
      locales,
      (amount, currency, locale) => {
        const decimals = decimalsOf(currency)
        const exact = new Intl.NumberFormat(locale, {
          style: 'currency',
          currency,
          numberingSystem: 'latn',
          minimumFractionDigits: decimals,
          maximumFractionDigits: decimals,
        })
        expect(formatMoney(amount, currency, locale)).toBe(exact.format(`${amount}e-${decimals}`))
      },
    ),
    { seed: 1, numRuns: 400 },
  )
})
