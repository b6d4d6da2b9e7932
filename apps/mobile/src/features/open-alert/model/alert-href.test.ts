import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { ALERT_TOPICS } from '@dueday/domain'
import { alertHref } from './alert-href'

it.each(ALERT_TOPICS)('leads an alert about a %s to a route that exists', (topic) => {
  const route = join(__dirname, '../../../app/(main)', alertHref({ topic, refId: '[id]' }))
  expect([`${route}.tsx`, `${route}/index.tsx`].filter((file) => existsSync(file))).toHaveLength(1)
})
