import assert from 'node:assert/strict'
import type { Health } from '@dueday/api'
import { startInstallation } from '../support/installation'
import { assertTryLater, health, untilHealthy, watchLog } from '../support/outage-checks'
import type { Run, Scenario } from '../support/scenario'
import { settle } from '../support/settle'
import { startWorkload } from '../workload'

const PLAN = { name: 'Late', amountMinor: 100, interval: 'monthly' }

async function hangServices(run: Run) {
  const site = await startInstallation(run, { smtp: true })
  const size = run.short ? { payers: 1, households: 1 } : { payers: 8, households: 2 }
  const { studio, writers, moveTo, check } = await startWorkload(site, run, size)
  const { provider } = studio

  const log = watchLog(site)
  const release = site.outside.hang()
  moveTo(1, 'wednesday')
  await writers.during(async (failures) => {
    await provider.call('POST', '/auth/code', { email: provider.user.email })
    assertTryLater(await provider.send('POST', '/plans', PLAN), 'gateway_unavailable')
    assert.deepEqual(failures, [], 'Writes that need none of the services were held up')
  })
  await Promise.all((['gateway', 'mail', 'push'] as const).map(log.untilReported))
  const { status, text } = await health(site)
  assert.equal(status, 200)
  assert((JSON.parse(text) as Health).failing.includes('gateway'), text)

  release()
  await provider.call('POST', '/plans', PLAN)
  await settle(site)
  await untilHealthy(site)
  assert(
    site.outside.mails.some(({ to }) => to === provider.user.email),
    'The code never came',
  )
  run.report(`Mail, push and the gateway hung together: ${log.assertCalm()}`)
  await check(1)
}

export const hangingServices: Scenario = { name: 'services', shortOn: 'sqlite', run: hangServices }
