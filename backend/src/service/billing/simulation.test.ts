import { DAY_MS } from '@dueday/dates'
import { monthlyEquivalent, periodDate } from '@dueday/domain'
import fc from 'fast-check'
import { expect, it, vi } from 'vitest'
import { SCRIPTED_CHARGES } from '../../gateways/billing/local-gateway'
import { collectionJob } from '../../jobs/collection'
import { travel } from '../../standin/clock'
import { CARDS, day, openStudio } from '../../testing/studio'

const SEED = 4
const PAYERS = 204
const DAYS = 365

const crashes = vi.hoisted(() => ({ at: (_step) => {} }))

// The totals are a billing transaction's last write, so failing there is a crash before its commit.
vi.mock('./totals', async (original) => {
  const totals = await original()
  async function changeTotals(db, changes) {
    await totals.changeTotals(db, changes)
    crashes.at(changes.length > 0 ? 'recording' : 'claiming')
  }
  return { ...totals, changeTotals }
})

function seededDice() {
  const rolls = fc.sample(fc.noBias(fc.nat()), { seed: SEED, numRuns: 20_000 })
  let next = 0
  const below = (limit) => rolls[next++ % rolls.length] % limit
  return { below, pick: (items) => items[below(items.length)] }
}

/** Crashes now and then at each step of a charge, while `during` runs. */
function crashingCollection(studio, { below }) {
  const steps = new Set()
  let isOn = false
  crashes.at = (step) => {
    if (!isOn || below(25) > 0) return
    steps.add(step)
    throw new Error(`Crashed while ${step}`)
  }
  for (const call of ['charge', 'lookUp', 'voidCharge', 'cancel']) {
    const real = studio.gateway[call]
    studio.gateway[call] = async (argument) => {
      crashes.at('calling')
      const answer = await real(argument)
      crashes.at('answering')
      return answer
    }
  }
  const { context, clock } = studio.server
  const unlessCrashed = (error) => error.message.startsWith('Crashed') || Promise.reject(error)
  async function moveTo(to, { downtime }) {
    isOn = true
    if (downtime) clock.set(Date.parse(to))
    while (await travel(context, clock, [collectionJob], Date.parse(to)).catch(unlessCrashed));
    isOn = false
  }
  return { steps, moveTo }
}

const keepEveryoneSignedIn = ({ server }) =>
  server.context.db
    .updateTable('sessions')
    .set({ lastUsedAt: Date.parse(day(2 * DAYS)) })
    .execute()

async function liveThroughAYear(studio) {
  const dice = seededDice()
  const { below, pick } = dice
  const plans = [
    studio.plan,
    await studio.addPlan({ interval: 'weekly', amountMinor: 999 }),
    await studio.addPlan({ trialDays: 14, currency: 'JPY' }),
    await studio.addPlan({ interval: 'quarterly', amountMinor: 10_001 }),
  ]
  const steps = [...SCRIPTED_CHARGES, ...SCRIPTED_CHARGES, ...Array(7).fill('success')]
  async function join(payer, planId) {
    if (!(await payer.subscribe({ planId, card: below(12) ? CARDS.approving : CARDS.declining })))
      return
    await payer.script(...Array.from({ length: 30 }, () => pick(steps)))
  }

  const payers = []
  const cancellations = new Map()
  const collection = crashingCollection(studio, dice)
  for (let n = 0; n < DAYS; n += 1) {
    const downtime = below(50) === 0
    if (downtime) n += below(16)
    await collection.moveTo(day(n), { downtime })

    for (let count = 0; count < PAYERS / 6 && payers.length < PAYERS; count += 1) {
      const payer = await studio.newPayer({ reminderHour: pick([9, 11]) })
      payers.push(payer)
      await join(payer, pick(plans).id)
    }
    if (n < 30) await keepEveryoneSignedIn(studio)
    const payer = pick(payers)
    const { id, state, planId, attempts } = await payer.subscription()
    if (state === 'cancelled' || state === 'failed') await join(payer, planId)
    else if (below(3) > 0) await payer.replaceCard(CARDS.approving)
    else {
      await payer.cancel()
      cancellations.set(id, attempts.length)
    }

    const late = below(4) === 0 && pick((await studio.dashboard()).retries)
    const owing = late && payers.find(({ subscriptionId }) => subscriptionId === late.id)
    if (!owing) continue
    await pick([
      () => owing.replaceCard(pick(Object.values(CARDS))),
      () => owing.call('POST', `/subscriptions/${late.id}/retry`),
      () => studio.provider.call('POST', `/subscriptions/${late.id}/paid-elsewhere`),
    ])()
  }
  // Calm weeks follow, so that whatever downtime left behind is due to have been collected.
  await studio.moveTo(day(DAYS + 45, 5))
  return { payers, cancellations, crashedSteps: collection.steps }
}

function expectEachPeriodPaidOnce(subscription, ledger, now) {
  const { attempts, paidElsewhere, paidPeriods, state, accessUntil } = subscription
  expect(ledger).toEqual(
    attempts.map(({ id, amountMinor, result }) => ({ key: id, amountMinor, result })),
  )
  expect(ledger.filter(({ result }) => result === 'pending')).toEqual([])
  const paid = [...attempts.filter(({ result }) => result === 'success'), ...paidElsewhere]
  expect(paid.map((payment) => payment.periodDate).sort()).toEqual(
    Array.from({ length: paidPeriods }, (_, period) => periodDate(subscription, period)),
  )
  if (state === 'active') expect(accessUntil > now).toBe(true)
  if (state === 'active' || state === 'past_due') expect(subscription.nextChargeAt > now).toBe(true)
}

function expectFairRetries({ id, attempts }, alerts) {
  const scheduled = attempts.filter(({ cause }) => cause === 'scheduled' || cause === 'retry')
  const reminders = alerts.filter(({ type, refId }) => type === 'charge_retry' && refId === id)
  for (const [index, { cause, attemptedAt }] of scheduled.slice(1).entries()) {
    const previous = scheduled[index].attemptedAt
    expect(Date.parse(attemptedAt) - Date.parse(previous)).toBeGreaterThanOrEqual(DAY_MS)
    if (cause !== 'retry') continue
    const isReminded = reminders.some(({ sentAt }) => sentAt >= previous && sentAt <= attemptedAt)
    expect(isReminded, `the retry of ${id} at ${attemptedAt}`).toBe(true)
  }
}

async function allSettlements(provider, query = '') {
  const { items, nextCursor } = await provider.get(`/provider/settlements?limit=1000${query}`)
  return nextCursor
    ? [...items, ...(await allSettlements(provider, `&cursor=${nextCursor}`))]
    : items
}

const total = (amounts, currency) =>
  amounts.reduce((sum, each) => sum + (each.currency === currency ? each.amountMinor : 0), 0)

it('agrees with the gateway’s ledger after a year of faults', { timeout: 300_000 }, async () => {
  const studio = await openStudio()
  const { payers, cancellations, crashedSteps } = await liveThroughAYear(studio)
  expect([...crashedSteps].sort()).toEqual(['answering', 'calling', 'claiming', 'recording'])

  const subscriptions = []
  const charged = []
  for (const payer of payers) {
    const alerts = await payer.alerts()
    for (const { id, currency } of await payer.subscriptions()) {
      const subscription = (await payer.call('GET', `/subscriptions/${id}`)).body
      const ledger = await studio.gateway.ledger(id)
      expectEachPeriodPaidOnce(subscription, ledger, day(DAYS + 45, 5))
      expectFairRetries(subscription, alerts)
      if (cancellations.has(id)) expect(subscription.attempts).toHaveLength(cancellations.get(id))
      subscriptions.push(subscription)
      charged.push(
        ...ledger.flatMap((entry) => (entry.result === 'success' ? { ...entry, currency } : [])),
      )
    }
  }
  const states = subscriptions.map(({ state }) => state)
  expect(states).toEqual(expect.arrayContaining(['active', 'cancelled', 'failed']))

  const settlements = await allSettlements(studio.provider)
  expect(settlements).toHaveLength(charged.length)
  for (const currency of ['USD', 'JPY'])
    expect(total(settlements, currency)).toBe(total(charged, currency))

  const billed = subscriptions.filter(({ state }) => state === 'active' || state === 'past_due')
  const monthly = billed.map((s) => ({
    ...s,
    amountMinor: monthlyEquivalent(s.amountMinor, { cycle: s.interval }),
  }))
  expect(await studio.dashboard()).toMatchObject({
    activeCustomers: states.filter((state) => state === 'active').length,
    awaitingRetry: states.filter((state) => state === 'past_due').length,
    mrrMinor: total(monthly, 'USD'),
  })
})
