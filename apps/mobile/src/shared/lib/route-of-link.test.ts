import { routeOfLink } from './route-of-link'

it.each([
  ['https://bills.example/app/join/1?token=a', '/join/1?token=a'],
  ['http://192.168.1.5:3000/app/subscribe/2', '/subscribe/2'],
  ['https://bills.example/app', '/'],
  ['dueday://app/split/3', '/split/3'],
  ['/app/inbox', '/inbox'],
  ['dueday://join/1?token=a', 'dueday://join/1?token=a'],
  ['/apples', '/apples'],
])('opens %s at %s', (path, route) => {
  expect(routeOfLink({ path })).toBe(route)
})
