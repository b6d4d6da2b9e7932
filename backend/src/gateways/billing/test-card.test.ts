import { expect, it } from 'vitest'
import { CARD_TOKENS, readCard } from './test-card'

const read = (changes) =>
  readCard({ cardNumber: '4242424242424242', expiry: '12/30', cvc: '123', ...changes }, '2027-03')

it.each([
  { cardNumber: ' 4242 4242 4242 4242 ' },
  { cardNumber: '4242-4242-4242-4242' },
  { cardNumber: '٤٢٤٢٤٢٤٢٤٢٤٢٤٢٤٢' },
  { cardNumber: '3782 822463 10005', cvc: '1234' },
  { expiry: '03/27' },
  { expiry: '3 / 27' },
  { expiry: '1230' },
  { expiry: '12/2030' },
])('takes a card as people type it: %o', (changes) => {
  expect(read(changes)).toEqual({ cardToken: CARD_TOKENS.approving })
})

it('knows the number that declines', () => {
  expect(read({ cardNumber: '4000000000000002' })).toEqual({ cardToken: CARD_TOKENS.declining })
})

it.each([
  [{ cardNumber: '4242424242424241' }, { cardNumber: 'cardNumber' }],
  [{ cardNumber: '42' }, { cardNumber: 'cardNumber' }],
  [{ expiry: '13/30' }, { expiry: 'expiry' }],
  [{ expiry: '02/27' }, { expiry: 'expired' }],
  [{ cvc: '12' }, { cvc: 'cvc' }],
])('names what is wrong with %o', (changes, problems) => {
  expect(read(changes)).toEqual({ problems })
})
