import { returnRoute } from './return-route'

it('keeps a route of the app, with its query', () => {
  expect(returnRoute('/join/1?token=a')).toBe('/join/1?token=a')
})

it.each([
  undefined,
  '',
  ['/a', '/b'],
  'https://other.example',
  '//other.example',
  '/\\other.example',
  '/\t/other.example',
  '/sign-in',
])('leads Home from %j', (next) => expect(returnRoute(next)).toBe('/'))
