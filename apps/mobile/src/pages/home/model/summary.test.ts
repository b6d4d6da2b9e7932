import { summarise } from './summary'

const usd = (amountMinor) => ({ amountMinor, currency: 'USD' })
const jpy = (amountMinor) => ({ amountMinor, currency: 'JPY' })
const NOTHING = { total: [], paid: [], leftToPay: [], owedToUser: [] }

it('keeps other currencies apart from the user’s own', () => {
  const totals = {
    total: [jpy(1500), usd(900)],
    paid: [usd(400)],
    leftToPay: [jpy(1500), usd(500)],
    owedToUser: [jpy(0), usd(250)],
  }
  expect(summarise(totals, 'USD')).toEqual({
    main: { currency: 'USD', total: 900, paid: 400, leftToPay: 500 },
    others: [{ currency: 'JPY', total: 1500, paid: 0, leftToPay: 1500 }],
    owed: [usd(250)],
  })
})

it('leads with another currency when nothing is due in the user’s own', () => {
  const { main, others } = summarise({ ...NOTHING, total: [jpy(1500)] }, 'USD')
  expect(main).toMatchObject({ currency: 'JPY', total: 1500 })
  expect(others).toEqual([])
})

it('shows an empty month as zero in the user’s currency', () => {
  expect(summarise(NOTHING, 'EUR').main).toEqual({
    currency: 'EUR',
    total: 0,
    paid: 0,
    leftToPay: 0,
  })
})
