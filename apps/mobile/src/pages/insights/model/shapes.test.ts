import { axisTop, barDrawing, pieDrawing } from './shapes'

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

// Skia throws on a path that it cannot parse, where a browser would draw nothing.
it.each([[[1]], [[1, 1]], [[999_999_999_999, 1]], [[1000, 3, 2, 1]], [[5, 0, 0]]])(
  'writes paths of plain numbers for %j',
  (amounts) => {
    const categories = amounts.map((amountMinor) => ({ category: 'other', amountMinor }))
    const bars = barDrawing(monthsOf(...amounts), 0, { width: 255.5, height: 140 })
    for (const { path } of [...bars.shapes, ...pieDrawing(categories, 184).shapes]) {
      expect(path).toMatch(/^M[-\d.,e ALMHZhqv]+Z$/)
    }
  },
)
