import { expect, it } from 'vitest'
import { CARDS, day, openStudio } from '../../testing/studio'

it('counts each payer once and keeps currencies apart', async () => {
  const studio = await openStudio()
  const yearly = await studio.addPlan({ amountMinor: 6900, interval: 'yearly' })
  const inYen = await studio.addPlan({ amountMinor: 1000, currency: 'JPY' })
  const regular = await studio.subscribe()
  await regular.subscribe({ planId: inYen.id })
  await regular.subscribe({ planId: yearly.id })
  const late = await studio.subscribe({ card: CARDS.declining })

  expect(await studio.dashboard()).toMatchObject({
    activeCustomers: 1,
    mrrMinor: 4000 + 575 + 4000,
    collectedThisMonthMinor: 4000 + 6900,
    awaitingRetry: 1,
    awaitingRetryMinor: 4000,
    retries: [{ id: late.subscriptionId, nextChargeAt: day(1) }],
    otherCurrencies: [{ currency: 'JPY', mrrMinor: 1000, collectedThisMonthMinor: 1000 }],
  })

  await regular.cancel()
  await studio.moveTo(day(28))
  const { revenueByMonth, ...figures } = await studio.dashboard()
  expect(figures).toMatchObject({ activeCustomers: 1, mrrMinor: 4000, awaitingRetry: 0 })
  expect(revenueByMonth.at(-1)).toEqual({
    month: '2027-02',
    amountMinor: 4000,
    growthPercent: -63.3,
  })
})

it('filters, searches and pages customers', async () => {
  const studio = await openStudio()
  await studio.subscribe({ profile: { displayName: 'Élève 100%' } })
  await studio.subscribe({ profile: { displayName: 'Ученик' }, card: CARDS.declining })
  const renamed = await studio.subscribe()
  await renamed.call('PATCH', '/me', { displayName: 'Renamed' })
  const page = async (query) =>
    (await studio.provider.call('GET', `/customers?${new URLSearchParams(query)}`)).body
  const names = async (query) => (await page(query)).items.map(({ payerName }) => payerName)

  expect(await names({ state: 'past_due' })).toEqual(['Ученик'])
  expect(await names({ search: ' уЧЕН ' })).toEqual(['Ученик'])
  expect(await names({ search: 'eleve' })).toEqual(['Élève 100%'])
  expect(await names({ search: '%' })).toEqual(['Élève 100%'])
  expect(await names({ search: '@STANDIN', limit: 2 })).toEqual(['Renamed', 'Ученик'])
  const { nextCursor: cursor } = await page({ limit: 2 })
  expect(await page({ limit: 2, cursor })).toMatchObject({
    items: [{ payerName: 'Élève 100%' }],
    nextCursor: null,
  })
})

it('locks a plan’s price while it has subscribers, and bills them when it is archived', async () => {
  const studio = await openStudio()
  const payer = await studio.subscribe()
  for (const change of [{ amountMinor: 1 }, { currency: 'EUR' }, { interval: 'weekly' }]) {
    expect(await studio.changePlan(change)).toMatchObject({
      status: 409,
      body: { code: 'plan_locked' },
    })
  }
  const { body } = await studio.changePlan({ name: 'Flow', amountMinor: 4000, archived: true })
  expect(body).toMatchObject({ name: 'Flow', archived: true, subscribers: 1 })
  await studio.moveTo(day(28))
  expect(await payer.ledger()).toEqual(['success', 'success'])

  await payer.cancel()
  expect((await studio.changePlan({ amountMinor: 1 })).status).toBe(200)
  expect(await payer.subscription()).toMatchObject({ planName: 'Flow', amountMinor: 4000 })
})

it('answers 404 for what belongs to someone else', async () => {
  const studio = await openStudio()
  const { subscriptionId } = await studio.subscribe({ card: CARDS.declining })
  const stranger = await studio.newPayer()
  await stranger.call('PUT', '/provider', { businessName: 'Other', payoutCurrency: 'USD' })
  const answers = await Promise.all([
    stranger.call('GET', `/customers/${subscriptionId}`),
    stranger.call('GET', `/subscriptions/${subscriptionId}`),
    stranger.call('GET', `/plans/${studio.plan.id}`),
    stranger.call('PATCH', `/plans/${studio.plan.id}`, { archived: true }),
    stranger.call('POST', '/checkouts', { subscriptionId }),
    ...['cancel', 'retry', 'paid-elsewhere'].map((action) =>
      stranger.call('POST', `/subscriptions/${subscriptionId}/${action}`),
    ),
  ])
  expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([404]))
  expect((await stranger.call('GET', '/customers')).body.items).toEqual([])
})
