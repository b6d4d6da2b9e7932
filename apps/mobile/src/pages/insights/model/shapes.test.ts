import { axisOf, barDrawing } from './shapes'

const monthsOf = (...amounts: number[]) =>
  amounts.map((amountMinor, index) => ({ month: `2026-0${index + 1}`, amountMinor }))

it.each([0, 1, 101, 149, 123_456, 999_999_999_999])(
  'has an axis of whole amounts that holds %d',
  (amount) => {
    const axis = axisOf(monthsOf(amount))
    expect(axis[0]).toBeGreaterThanOrEqual(amount)
    expect(axis.every(Number.isInteger)).toBe(true)
  },
)

it('draws no bar for an empty month, and marks the current one', () => {
  const bars = barDrawing(monthsOf(1, 0, 5000), 300, 100).shapes.filter(
    ({ color }) => color !== 'border',
  )
  expect(bars.map(({ color }) => color)).toEqual(['primary', 'ink'])
})
