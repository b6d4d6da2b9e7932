import { expect, it } from 'vitest'
import { scaleAmount, totalsByCurrency } from './arithmetic'
import { MAX_AMOUNT_MINOR } from './currencies'

it('rounds a half up, or down when asked', () => {
  expect([5, 6, 18].map((amount) => scaleAmount(amount, 1, 12, 'half-up'))).toEqual([0, 1, 2])
  expect(scaleAmount(23, 1, 12, 'down')).toBe(1)
})

it('stays exact where the product is too large for a float', () => {
  expect(scaleAmount(MAX_AMOUNT_MINOR, 999_999_999_998, MAX_AMOUNT_MINOR, 'down')).toBe(
    999_999_999_998,
  )
})

it('never adds one currency to another', () => {
  const dollars = { amountMinor: 100, currency: 'USD' }
  const yen = { amountMinor: 7, currency: 'JPY' }
  expect(totalsByCurrency([dollars, yen, dollars])).toEqual([yen, { ...dollars, amountMinor: 200 }])
})
