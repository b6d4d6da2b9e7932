import { suggestCategory } from './suggest-category'

it.each([
  ['NETFLIX', 'media'],
  ['Disney+', 'media'],
  ['Phone insurance', 'insurance'],
  ['Rent, flat 2', 'housing'],
  ['Parents’ evening', 'other'],
  ['', 'other'],
])('takes %j for %s', (name, category) => {
  expect(suggestCategory(name)).toBe(category)
})
