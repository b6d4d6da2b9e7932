import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { CURRENCY_CODES, decimalsOf, MAX_AMOUNT_MINOR } from './currencies'
import { formatAmount, formatAmountInput, formatMoney } from './format'
import { parseAmount } from './parse'

const RUNS = { seed: 1, numRuns: 500 }
const LOCALES =
  'en-US en-IN de-DE de-CH fr-FR es-ES pt-BR sv-SE ru-RU ja-JP he-IL ar-EG ar-LB fa-IR'

const locales = fc.constantFrom(...LOCALES.split(' '))
const amounts = fc.oneof(fc.nat(999_999), fc.integer({ min: 0, max: MAX_AMOUNT_MINOR }))
const currencies = fc.oneof(fc.constantFrom('JPY', 'KWD'), fc.constantFrom(...CURRENCY_CODES))

const read = (amountMinor) => ({ ok: true, amountMinor })
const refused = (problem) => ({ ok: false, problem })

describe.each(['en-US', 'de-DE', 'fr-FR'])('dollars typed in %s', (locale) => {
  it.each([
    ['5,000.00', 500_000],
    ['5.000,00', 500_000],
    ['5 000,00', 500_000],
    ["5'000.00", 500_000],
    ['$5000', 500_000],
    [' 5000 usd ', 500_000],
    ['5000', 500_000],
    ['86,40', 8640],
    ['1,5', 150],
    ['.5', 50],
    ['12,-', 1200],
    ['19.99', 1999],
    ['1,23,456.78', 12_345_678],
    ['١٢٫٥', 1250],
    ['１２．５', 1250],
    ['9999999999.99', MAX_AMOUNT_MINOR],
  ])('reads %j', (text, amountMinor) => {
    expect(parseAmount(text, 'USD', locale)).toEqual(read(amountMinor))
  })

  it.each([
    ['  ', 'empty'],
    ['rent', 'malformed'],
    ['5k', 'malformed'],
    ['1e3', 'malformed'],
    ['1.2.3', 'malformed'],
    ['12 50', 'malformed'],
    ['-5', 'negative'],
    ['(5.00)', 'negative'],
    ['5 EUR', 'otherCurrency'],
    ['1.2345', 'tooManyDecimals'],
    ['0,125', 'tooManyDecimals'],
    ['10000000000', 'tooLarge'],
  ])('refuses %j as %s', (text, problem) => {
    expect(parseAmount(text, 'USD', locale)).toEqual(refused(problem))
  })
})

it('lets the locale choose between two readings', () => {
  expect(parseAmount('1,234', 'KWD', 'en-US')).toEqual(read(1_234_000))
  expect(parseAmount('1,234', 'KWD', 'de-DE')).toEqual(read(1234))
  expect(parseAmount('1,234', 'KWD', 'ar-LB')).toEqual(read(1234))
})

it('refuses a decimal too many instead of rounding it or reading thousands', () => {
  expect(parseAmount('1.234', 'USD', 'en-US')).toEqual(refused('tooManyDecimals'))
  expect(parseAmount('1500.5', 'JPY', 'en-US')).toEqual(refused('tooManyDecimals'))
})

it.each([formatAmountInput, formatAmount])('reads back what %o wrote', (format) => {
  fc.assert(
    fc.property(amounts, currencies, locales, (amount, currency, locale) => {
      expect(parseAmount(format(amount, currency, locale), currency, locale)).toEqual(read(amount))
    }),
    RUNS,
  )
})

it('reads an amount pasted with its currency sign', () => {
  const common = fc.constantFrom('USD', 'EUR', 'GBP', 'JPY', 'KWD', 'INR', 'BRL', 'CHF', 'SEK')
  fc.assert(
    fc.property(amounts, common, locales, (amount, currency, locale) => {
      const text = formatMoney(amount, currency, locale)
      expect(parseAmount(text, currency, locale), text).toEqual(read(amount))
    }),
    RUNS,
  )
})

it('reads either decimal mark in any locale', () => {
  const cents = fc.constantFrom(...CURRENCY_CODES.filter((code) => decimalsOf(code) === 2))
  fc.assert(
    fc.property(amounts, cents, locales, locales, (amount, currency, writer, reader) => {
      const text = formatAmount(amount, currency, writer)
      expect(parseAmount(text, currency, reader)).toEqual(read(amount))
    }),
    RUNS,
  )
})

it('answers any text with a problem or a whole amount within the limit', () => {
  const texts = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'0159., $-') }),
  )
  fc.assert(
    fc.property(texts, currencies, locales, (text, currency, locale) => {
      const parsed = parseAmount(text, currency, locale)
      if (!parsed.ok) return parsed.problem.length > 0
      const { amountMinor } = parsed
      return Number.isInteger(amountMinor) && amountMinor >= 0 && amountMinor <= MAX_AMOUNT_MINOR
    }),
    RUNS,
  )
})
