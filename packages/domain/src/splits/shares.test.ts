import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { parsePercent, proposedShares, unassigned } from './proposal'
import { rosterOf } from './roster'
import { divide, sumOf } from './shares'
import { SPLIT_METHODS } from './split'
import { story } from './testing/story'

const FEB = '2027-02-01'
const usd = (amountMinor: number) => ({ amountMinor, currency: 'USD' })

describe('dividing an amount', () => {
  it('leaves the remainder with the owner', () => {
    expect(story({ amountMinor: 10001 }).equally('a', 'b').shares(FEB)).toEqual([3335, 3333, 3333])
    const yen = story({ amountMinor: 103, currency: 'JPY' }).equally('a', 'b', 'c')
    expect(yen.shares(FEB)).toEqual([28, 25, 25, 25])
  })

  it('sums percentages exactly, where floats would not', () => {
    const members = ['24.4', '39.8', '35.8'].map((text) => ({
      email: text,
      weight: parsePercent(text)!,
    }))
    const proposal = { method: 'percent', members } as const
    expect(unassigned(proposal, usd(999))).toBe(0)
    expect(proposedShares(proposal, '39.8', usd(999))).toEqual([243, 399, 357])
  })

  it.each([
    ['33,33 %', 3333],
    ['.5', 50],
    ['٢٥٫٥', 2550],
    ['100.000', 10000],
    ['0', 0],
    ['33.333', null],
    ['100.01', null],
    ['-5', null],
    ['1e1', null],
    ['', null],
  ])('reads the percentage %j as %j hundredths', (typed, hundredths) => {
    expect(parsePercent(typed)).toBe(hundredths)
  })

  it('makes and loses nothing at any price, and gives no share below zero', () => {
    const price = fc.record({
      amountMinor: fc.integer({ min: 1, max: 999_999_999_999 }),
      currency: fc.constantFrom('JPY', 'USD', 'KWD'),
    })
    const weights = fc.array(fc.nat(200), { maxLength: 49 })
    fc.assert(
      fc.property(fc.constantFrom(...SPLIT_METHODS), weights, price, (method, all, now) => {
        const parts = all.map((weight, index) => ({ seat: index + 1, weight }))
        const shares = [...divide({ method, parts, price: usd(10_000) }, now).values()]
        expect(sumOf(shares)).toBe(now.amountMinor)
        expect(Math.min(...shares)).toBeGreaterThanOrEqual(0)
      }),
      { seed: 3 },
    )
  })
})

describe('a new price', () => {
  const fixed = () => story().invite('fixed', { owner: 3000, a: 4000, b: 2000 })

  it('is followed by equal and percent shares', () => {
    expect(story().equally('a', 'b').change({ amountMinor: 12000 }).shares(FEB)).toEqual([
      4000, 4000, 4000,
    ])
    const percent = story().invite('percent', { owner: 7500, a: 2500 })
    expect(percent.change({ amountMinor: 1001 }).shares(FEB)).toEqual([751, 250])
  })

  it('leaves fixed shares standing until it is below their sum', () => {
    expect(fixed().change({ amountMinor: 12000 }).shares(FEB)).toEqual([6000, 4000, 2000])
    expect(fixed().change({ amountMinor: 6000 }).shares(FEB)).toEqual([0, 4000, 2000])
    expect(fixed().change({ amountMinor: 3001 }).shares(FEB)).toEqual([1, 2000, 1000])
  })

  it('keeps the proportions of fixed shares in a new currency, as the preview said', () => {
    const rent = fixed().change({ amountMinor: 12000 })
    const yen = { amountMinor: 600, currency: 'JPY' }
    expect(rosterOf(rent.split, yen).map(({ shareMinor }) => shareMinor)).toEqual([300, 200, 100])
    expect(rent.change(yen).shares(FEB)).toEqual([300, 200, 100])
    expect(rent.change({ amountMinor: 900 }).shares(FEB)).toEqual([600, 200, 100])
  })

  it('applies from the day of the edit, however late that arrives', () => {
    const rent = story().equally('a').on('2027-03-05').pay('a', '2027-03-01')
    rent.edit({ kind: 'change', fields: { amountMinor: 10000 } }, '2027-02-20')
    expect([rent.shares(FEB), rent.shares('2027-03-01')]).toEqual([
      [4500, 4500],
      [5000, 5000],
    ])
    expect(rent.balances()).toEqual({ a: '5000 USD' })
  })
})
