import assert from 'node:assert/strict'
import { startInstallation } from '../support/installation'
import { killDuring, setTrap } from '../support/killer'
import type { Run, Scenario } from '../support/scenario'
import { settle } from '../support/settle'
import { startWorkload } from '../workload'

/** What a process must have been in the middle of for its kill to count. */
const EVIDENCE = {
  charging: 'collection',
  reminding: 'reminders',
  syncing: 'transaction',
  mailing: 'mail',
  pushing: 'push',
}
type Moment = keyof typeof EVIDENCE

async function killAtWork(run: Run) {
  const { random, short, report } = run
  const site = await startInstallation(run)
  const size = short ? { payers: 3, households: 2 } : { payers: 15, households: 5 }
  const { studio, writers, moveTo, check } = await startWorkload(site, run, size)
  const { subscriptionIds } = studio

  const wanted = short ? 2 : 20
  const landed = { charging: 0, reminding: 0, syncing: 0, mailing: 0, pushing: 0 }
  let beside = 0
  function count(moment: Moment, activity?: string[]) {
    if (activity?.includes(EVIDENCE[moment])) landed[moment] += 1
    else if (activity) beside += 1
  }

  async function chargeAndKill(week: number) {
    for (const step of ['decline', 'lost-reply', 'decline', 'lost-reply'] as const) {
      site.outside.gateway.script(random.pick(subscriptionIds) ?? '', [step])
    }
    const atGateway = setTrap(site, random, 'gateway', subscriptionIds.length)
    const atMail = setTrap(site, random, 'mail', subscriptionIds.length)
    moveTo(week, 'monday')
    await settle(site)
    count('charging', await atGateway())
    count('mailing', await atMail())
  }

  let remindsForMs = 150
  async function remindAndKill(week: number) {
    moveTo(week, 'wednesday')
    const activity = await killDuring(site, EVIDENCE.reminding, random.below(remindsForMs))
    count('reminding', activity)
    // Kills are spread over as much of the job as they can be without coming after its end.
    remindsForMs = Math.ceil(remindsForMs * (activity?.includes(EVIDENCE.reminding) ? 1.25 : 0.4))
    const atPush = setTrap(site, random, 'push', 100)
    await settle(site)
    count('pushing', await atPush())
  }

  const writes = () => (short ? 10 : 50) + random.below(20)

  async function syncAndKill() {
    await writers.acknowledgements(writes())
    count('syncing', await killDuring(site, EVIDENCE.syncing, 0, [site.api()]))
  }

  /** An answer that left before its commit would be caught out only in this moment. */
  async function acknowledgeAndKill() {
    await writers.acknowledgements(writes())
    await site.crash(site.api())
  }

  let week = 0
  while (Math.min(...Object.values(landed)) < wanted) {
    week += 1
    assert(week <= 2 * wanted + 20, `Too few kills land mid-work: ${JSON.stringify(landed)}`)
    await chargeAndKill(week)
    await remindAndKill(week)
    await writers.during(() => syncAndKill().then(acknowledgeAndKill))
  }

  const counts = Object.entries(landed).map(([moment, kills]) => `${kills} ${moment}`)
  report(`Kills that landed mid-work: ${counts.join(', ')}`)
  report(`Other kills: ${week} as a write was acknowledged, ${beside} between tasks`)
  await check(week)
}

export const kills: Scenario = { name: 'kills', run: killAtWork }
