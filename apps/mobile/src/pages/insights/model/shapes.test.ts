import { axisTop, barDrawing } from './shapes'

const monthsOf = (...amounts: number[]) =>
  amounts.map((amountMinor, index) => ({ month: `2026-0${index + 1}`, amountMinor }))

it.each([0, 1, 101, 149, 123_456, 999_999_999_999])(
  'has an axis that ends on a whole amount and holds %d',
  (amount) => {
    const top = axisTop(monthsOf(amount))
    expect(top).toBeGreaterThanOrEqual(amount)
    expect(Number.isInteger(top)).toBe(true)
  },
)

it('draws no bar for an empty month, and only the chosen one in full colour', () => {
  const { shapes } = barDrawing(monthsOf(1, 0, 5000), 2, { width: 300, height: 100 })
  const bars = shapes.filter(({ color }) => color === 'primary')
  expect(bars.map(({ opacity }) => opacity === 1)).toEqual([false, true])
})
