import { currencyOfRegion } from './currency-of-region'

it.each([
  ['US', 'USD'],
  ['DE', 'EUR'],
  ['GB', 'GBP'],
  ['CH', 'CHF'],
  ['CL', 'CLP'],
  ['NG', 'NGN'],
  ['JP', 'JPY'],
  ['419', undefined],
  [null, undefined],
])('gives %s the currency %s', (region, currency) => {
  expect(currencyOfRegion(region)).toBe(currency)
})
