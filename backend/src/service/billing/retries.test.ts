import { describe, expect, it } from 'vitest'
import { CARDS, day, openStudio } from '../../testing/studio'

describe('a declined charge', () => {
  it('is retried on days 1, 3 and 5, each after its reminder, and then fails', async () => {
    const studio = await openStudio()
    const payer = await studio.subscribe({ card: CARDS.declining })
    const seen = [await payer.subscription()]
    for (const n of [1, 3, 5]) {
      await studio.moveTo(day(n))
      seen.push(await payer.subscription())
    }
    expect(seen).toMatchObject([
      { state: 'past_due', retryCount: 1, nextChargeAt: day(1), failureReason: 'card_declined' },
      { state: 'past_due', retryCount: 2, nextChargeAt: day(3) },
      { state: 'past_due', retryCount: 3, nextChargeAt: day(5) },
      { state: 'failed', retryCount: 3, nextChargeAt: null, accessUntil: null },
    ])

    await studio.moveTo(day(60))
    expect(await payer.ledger()).toEqual(['failed', 'failed', 'failed', 'failed'])
    expect(await payer.alertTimes('charge_failed')).toEqual([day(0), day(1), day(3), day(5)])
    expect(await payer.alertTimes('charge_retry')).toEqual([day(1, -3), day(3, -3), day(5, -3)])
    expect(await studio.provider.alertTimes('subscription_ended')).toEqual([day(5)])
    expect(await payer.mail()).toHaveLength(7)
  })

  it('brings its reminder along when no reminder hour is left before the retry', async () => {
    const studio = await openStudio()
    const payer = await studio.subscribe({ card: CARDS.declining, profile: { reminderHour: 11 } })
    expect(await payer.alertTimes('charge_retry')).toEqual([day(0)])
    await studio.moveTo(day(3))
    expect(await payer.alertTimes('charge_retry')).toEqual([day(0), day(2, -1)])
  })

  it('moves its reminder with the payer’s reminder hour', async () => {
    const studio = await openStudio()
    const payer = await studio.subscribe({ card: CARDS.declining })
    await payer.call('PATCH', '/me', { reminderHour: 20 })
    await studio.moveTo(day(1))
    expect(await payer.alertTimes('charge_retry')).toEqual([day(0, 8)])
  })

  it('is retried once after downtime, with its reminder, and next a day later', async () => {
    const studio = await openStudio()
    const payer = await studio.subscribe({ card: CARDS.declining })
    await studio.moveTo(day(20), { downtime: true })
    expect(await payer.subscription()).toMatchObject({ retryCount: 2, nextChargeAt: day(21) })
    expect(await payer.alertTimes('charge_retry')).toEqual([day(20)])
  })

  it('is recovered by a retry without moving the billing day', async () => {
    const studio = await openStudio()
    const payer = await studio.subscribe({ card: CARDS.declining })
    await payer.script('decline', 'success')
    await studio.moveTo(day(10))
    expect(await payer.subscription()).toMatchObject({
      state: 'active',
      retryCount: 0,
      nextChargeAt: '2027-02-28T12:00:00.000Z',
    })
    expect(await studio.dashboard()).toMatchObject({
      recoveredThisMonthMinor: 4000,
      awaitingRetry: 0,
    })
  })
})

describe('while past due', () => {
  it('a new card is charged at once, and its success drops the retries', async () => {
    const studio = await openStudio()
    const payer = await studio.subscribe({ card: CARDS.declining })
    await payer.replaceCard(CARDS.approving)
    await studio.moveTo(day(10))
    expect(await payer.ledger()).toEqual(['failed', 'success'])
    expect(await payer.alertTimes('charge_retry')).toEqual([])
  })

  it('a new card waits for the pending retry, and is charged when that is declined', async () => {
    const studio = await openStudio()
    const payer = await studio.subscribe({ card: CARDS.declining })
    await payer.script('slow-decline')
    await studio.moveTo(day(1))
    await payer.replaceCard(CARDS.approving)
    expect(await payer.ledger()).toEqual(['failed', 'pending'])
    await studio.moveTo(day(1, 1))
    expect(await payer.ledger()).toEqual(['failed', 'failed', 'success'])
  })

  it('"Retry now" works once a day, and its decline leaves the schedule alone', async () => {
    const studio = await openStudio()
    const payer = await studio.subscribe({ card: CARDS.declining })
    const retry = () => payer.call('POST', `/subscriptions/${payer.subscriptionId}/retry`)
    expect((await retry()).body).toMatchObject({
      retryCount: 1,
      nextChargeAt: day(1),
      retryNowFrom: day(1),
    })
    expect(await retry()).toMatchObject({ status: 409, body: { code: 'retried_today' } })

    await studio.moveTo(day(1))
    await payer.script('success')
    expect((await retry()).body).toMatchObject({ state: 'active', retryCount: 0 })
  })

  it('"Paid another way" ends the retries and makes no settlement', async () => {
    const studio = await openStudio()
    const payer = await studio.subscribe({ card: CARDS.declining })
    const path = `/subscriptions/${payer.subscriptionId}/paid-elsewhere`
    expect((await payer.call('POST', path)).status).toBe(404)
    expect((await studio.provider.call('POST', path)).body).toMatchObject({
      state: 'active',
      paidPeriods: 1,
    })
    expect((await studio.provider.call('POST', path)).body.code).toBe('not_past_due')

    await studio.moveTo(day(10))
    expect(await payer.ledger()).toEqual(['failed'])
    expect(await studio.dashboard()).toMatchObject({ activeCustomers: 1, settlements: [] })
    expect((await payer.subscription()).paidElsewhere).toHaveLength(1)
  })

  it('nothing else can pay the period while an attempt is pending', async () => {
    const studio = await openStudio()
    const payer = await studio.subscribe({ card: CARDS.declining })
    await payer.script('slow-success')
    await studio.moveTo(day(1))
    const path = `/subscriptions/${payer.subscriptionId}`
    expect((await payer.call('POST', `${path}/retry`)).body.code).toBe('charge_pending')
    expect((await studio.provider.call('POST', `${path}/paid-elsewhere`)).body.code).toBe(
      'charge_pending',
    )
  })
})
