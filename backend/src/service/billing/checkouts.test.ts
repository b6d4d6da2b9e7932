import { expect, it, vi } from 'vitest'
import { CARDS, day, openStudio } from '../../testing/studio'

it('subscribes, charges at once and raises the customer count', async () => {
  const studio = await openStudio()
  const payer = await studio.newPayer()
  const checkout = await payer.openCheckout()
  expect((await studio.getPage(checkout.url)).text).toContain('Test mode')
  expect((await studio.postCard(checkout.url, CARDS.approving)).status).toBe(200)

  const { state, subscriptionId } = (await payer.call('GET', `/checkouts/${checkout.id}`)).body
  expect(state).toBe('completed')
  expect(await payer.subscriptions()).toMatchObject([{ id: subscriptionId, state: 'active' }])
  expect(await studio.dashboard()).toMatchObject({
    activeCustomers: 1,
    collectedThisMonthMinor: 4000,
  })
})

it('makes one subscription, however many pages are submitted however often', async () => {
  const studio = await openStudio()
  const payer = await studio.newPayer()
  const urls = [(await payer.openCheckout()).url, (await payer.openCheckout()).url]
  const pages = await Promise.all(
    [...urls, ...urls].map((url) => studio.postCard(url, CARDS.approving)),
  )
  expect(pages.map(({ status }) => status)).toEqual([200, 200, 200, 200])
  const [{ id }, ...others] = await payer.subscriptions()
  expect(others).toEqual([])
  expect(await studio.gateway.ledger(id)).toHaveLength(1)
  expect((await payer.openCheckout()).code).toBe('already_subscribed')

  await payer.call('POST', `/subscriptions/${id}/cancel`)
  await studio.postCard(urls[0], CARDS.approving)
  expect(await payer.subscriptions()).toHaveLength(1)
})

it('refuses a bad card on the page, which still works afterwards', async () => {
  const studio = await openStudio({ name: '<b>Yoga</b>' })
  const payer = await studio.newPayer()
  const { url } = await payer.openCheckout()
  const page = await studio.postCard(url, '"><b>1', { expiry: '12/26' })
  expect(page.status).toBe(422)
  expect(page.text).toMatch(/not a valid card number[^]*has expired/)
  expect(page.text).not.toContain('<b>')
  expect(await payer.subscriptions()).toEqual([])
  expect((await studio.postCard(url, CARDS.approving)).status).toBe(200)
})

it.each([
  ['has expired', (studio) => studio.moveTo(day(0, 1))],
  ['terms have changed', (studio) => studio.changePlan({ amountMinor: 9000 })],
  ['no new subscribers', (studio) => studio.changePlan({ archived: true })],
  [
    'try again',
    (studio) => vi.spyOn(studio.gateway, 'authoriseCard').mockRejectedValue(new Error('down')),
  ],
])('changes nothing and says why: %s', async (reason, interfere) => {
  const studio = await openStudio()
  const payer = await studio.newPayer()
  const { url } = await payer.openCheckout()
  await interfere(studio)
  const page = await studio.postCard(url, CARDS.approving)
  expect(page.status).toBeGreaterThan(400)
  expect(page.text.toLowerCase()).toContain(reason)
  expect(await payer.subscriptions()).toEqual([])
})

it('gives one trial for each plan', async () => {
  const studio = await openStudio({ trialDays: 14 })
  const payer = await studio.subscribe()
  expect((await payer.cancel()).body.accessUntil).toBe(day(14))
  expect((await payer.call('GET', `/plans/${studio.plan.id}/offer`)).body).toMatchObject({
    trialDays: 0,
    firstChargeAt: null,
  })
  await payer.subscribe()
  expect(await payer.ledger()).toEqual(['success'])
})

it('anchors a returning payer where their paid time ends, however often they return', async () => {
  const studio = await openStudio({ interval: 'weekly' })
  const payer = await studio.subscribe()
  for (const n of [1, 2]) {
    await payer.cancel()
    await studio.moveTo(day(n))
    await payer.subscribe()
    expect(await payer.subscription()).toMatchObject({
      state: 'active',
      nextChargeAt: day(7),
      attempts: [],
    })
  }
  await studio.moveTo(day(7))
  expect(await payer.subscription()).toMatchObject({ paidPeriods: 1, accessUntil: day(14) })
  expect(await payer.alertTimes('due_soon')).toEqual([day(4, -3)])
})

it('leaves no card digits in the database or the log', async () => {
  const studio = await openStudio()
  const payer = await studio.newPayer()
  const { url } = await payer.openCheckout()
  await studio.postCard(url, '5555 5555 5555 4444', { expiry: '13/31' })
  vi.spyOn(studio.gateway, 'authoriseCard').mockRejectedValueOnce(new Error('down'))
  await studio.postCard(url, '5555 5555 5555 4444', { expiry: '11/31' })
  await studio.postCard(url, '5555555555554444', { expiry: '11/31' })

  const kept = await studio.everythingKept()
  expect(kept).toContain('auth_')
  expect(kept).not.toMatch(/5555 ?5555|"4444"|11\/31/)
})
