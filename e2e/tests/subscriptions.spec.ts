import type { Page } from '@playwright/test'
import { addPlan, APPROVING_CARD, DECLINING_CARD, openStudio, subscribe } from '../support/billing'
import { expect, expectAccessible, openApp, test, type Standin } from '../support/fixtures'

/** Makes a provider with a plan, and brings a new payer to its link. */
async function openOffer(page: Page, standin: Standin, fields = {}) {
  const [provider, payer] = await Promise.all([openStudio(standin), standin.signUp()])
  const plan = await addPlan(provider, { amountMinor: 4000, ...fields })
  await openApp(page, payer, `/subscribe/${plan.id}`)
  return {
    dashboard: () => provider.call('GET', '/provider/dashboard'),
    subscriptions: async () => (await payer.call('GET', '/subscriptions')).items,
  }
}

const cardPage = (page: Page) => page.getByTestId('gateway-page').contentFrame()
const detail = (page: Page) => page.getByTestId('subscription-screen')

async function sendCard(page: Page, number: string) {
  await cardPage(page).getByLabel('Card number').fill(number)
  await cardPage(page).getByLabel('Expiry').fill('12/35')
  await cardPage(page).getByLabel('Security code').fill('123')
  await cardPage(page).getByRole('button').click()
}

async function subscribeWith(page: Page, number: string, standing: string) {
  await page.getByTestId('to-checkout').click()
  await sendCard(page, number)
  await expect(detail(page).getByTestId('standing')).toHaveText(standing)
}

test('check 8: subscribing with a test card adds an active customer', async ({ page, standin }) => {
  const { dashboard } = await openOffer(page, standin)
  await expect(page.getByText('You pay $40.00 today.')).toBeVisible()
  expect(await dashboard()).toMatchObject({ activeCustomers: 0 })

  await subscribeWith(page, APPROVING_CARD, 'Active')

  await expect(page.getByTestId('next-charge')).toHaveText('Next charge Feb 15, 2027')
  expect(await dashboard()).toMatchObject({ activeCustomers: 1, collectedThisMonthMinor: 4000 })
})

test('check 9: a declined charge is past due and raises an alert', async ({ page, standin }) => {
  const { subscriptions } = await openOffer(page, standin)
  await subscribeWith(page, DECLINING_CARD, 'Past due')
  expect(await subscriptions()).toMatchObject([{ state: 'past_due', retryCount: 1 }])

  await page.goto('/app/')
  await expect(page.getByTestId('past-due')).toContainText('Your card was declined.')
  await expect(page.getByTestId('past-due')).toContainText('Retry 1 of 3 on Jan 16')
  await expectAccessible(page)
  await page.getByTestId('inbox-button').click()
  await expect(page.getByTestId('alert-charge_failed')).toBeVisible()
})

test('check 10: after three declined retries nothing more is tried', async ({ page, standin }) => {
  const { subscriptions } = await openOffer(page, standin)
  await subscribeWith(page, DECLINING_CARD, 'Past due')

  await standin.moveClock('2027-01-21T08:00:00Z')
  await page.reload()
  await expect(page.getByTestId('standing')).toHaveText('Payment failed')
  await expect(page.getByTestId('next-charge')).toHaveText('No more charges')
  const [failed] = await subscriptions()
  expect(failed).toMatchObject({ state: 'failed', retryCount: 3, nextChargeAt: null })

  await standin.moveClock('2027-03-01T08:00:00Z')
  expect((await standin.call('GET', `/standin/gateway/${failed.id}`)).items).toHaveLength(4)
})

test('a retry that is declined leaves a new card to pay', async ({ page, standin }) => {
  const { dashboard } = await openOffer(page, standin)
  await subscribeWith(page, DECLINING_CARD, 'Past due')
  await page.goto('/app/subscriptions')

  await page.getByTestId('retry-now').click()
  await expect(page.getByTestId('past-due')).toContainText('You can retry again from Jan 16')
  await expect(page.getByTestId('retry-now')).toBeDisabled()
  await page.getByTestId('update-card').click()
  await sendCard(page, APPROVING_CARD)

  await expect(detail(page).getByTestId('standing')).toHaveText('Active')
  await expect(page.getByTestId('past-due')).toHaveCount(0)
  expect(await dashboard()).toMatchObject({ recoveredThisMonthMinor: 4000, awaitingRetry: 0 })
})

test('closing the checkout changes nothing', async ({ page, standin }) => {
  const { subscriptions } = await openOffer(page, standin)
  await page.getByTestId('to-checkout').click()
  await cardPage(page).getByLabel('Card number').fill(APPROVING_CARD)
  await page.getByTestId('checkout-screen').getByTestId('back').click()

  await expect(page.getByTestId('to-checkout')).toBeVisible()
  expect(await subscriptions()).toEqual([])
})

test('cancelling needs a connection and keeps the paid time', async ({ page, standin }) => {
  await openOffer(page, standin)
  await subscribeWith(page, APPROVING_CARD, 'Active')

  await page.context().setOffline(true)
  await expect(page.getByTestId('cancel-subscription')).toBeDisabled()
  await page.context().setOffline(false)
  await page.getByTestId('cancel-subscription').click()
  await page.getByTestId('confirm').click()

  await expect(page.getByTestId('standing')).toHaveText('Cancelled')
  await expect(page.getByTestId('next-charge')).toHaveText('Access until Feb 15, 2027')
})

test('the list shows the next charge, and cancels', async ({ page, standin }) => {
  const payer = await standin.signUp()
  await subscribe(payer, (await addPlan(await openStudio(standin))).id)
  await openApp(page, payer, '/subscriptions')
  await expect(page.getByTestId('subscription-row')).toContainText('Next charge Feb 15, 2027')
  await page.getByTestId('cancel-listed').click()
  await page.getByTestId('confirm').click()
  await expect(page.getByTestId('subscription-row')).toContainText('Access until Feb 15, 2027')
})

test('links that lead nowhere say so', async ({ page, standin }) => {
  await openApp(page, await standin.signUp(), '/subscription/unknown')
  await expect(page.getByTestId('subscription-gone')).toBeVisible()
  await page.goto('/app/subscribe/unknown')
  await expect(page.getByTestId('offer-gone')).toBeVisible()
})

test('a trial charges nothing until its end, and then lists the payment', async ({
  page,
  standin,
}) => {
  await openOffer(page, standin, { trialDays: 14 })
  await expect(page.getByText('Free for 14 days. Your first charge is on Jan 29')).toBeVisible()
  await subscribeWith(page, APPROVING_CARD, 'Free trial')
  await expect(page.getByTestId('next-charge')).toHaveText('First charge Jan 29, 2027')
  await expect(page.getByText('Nothing has been charged yet.')).toBeVisible()

  await standin.moveClock('2027-01-29T09:00:00Z')
  await page.reload()
  await expect(page.getByTestId('standing')).toHaveText('Active')
  await expect(page.getByTestId('attempt')).toHaveText(/Paid.*Jan 29.*\$40\.00/s)
})

test('an archived plan takes nobody new', async ({ page, standin }) => {
  const provider = await openStudio(standin)
  const { id } = await addPlan(provider)
  await provider.call('PATCH', `/plans/${id}`, { archived: true })
  await openApp(page, await standin.signUp(), `/subscribe/${id}`)
  await expect(page.getByText('This plan takes no new subscribers. Ask Studio')).toBeVisible()
  await expect(page.getByTestId('to-checkout')).toHaveCount(0)
})

test('a checkout left open expires, and can be started again', async ({ page, standin }) => {
  const { subscriptions } = await openOffer(page, standin)
  await page.getByTestId('to-checkout').click()
  await expect(cardPage(page).getByLabel('Card number')).toBeVisible()
  await standin.moveClock('2027-01-15T09:00:00Z')
  await expect(page.getByTestId('restart-checkout')).toBeVisible()
  expect(await subscriptions()).toEqual([])

  await page.getByTestId('restart-checkout').click()
  await sendCard(page, APPROVING_CARD)
  await expect(detail(page).getByTestId('standing')).toHaveText('Active')
})

test('a slow charge is shown as pending until the bank answers', async ({ page, standin }) => {
  const { subscriptions } = await openOffer(page, standin)
  await subscribeWith(page, DECLINING_CARD, 'Past due')
  await standin.scriptCharges((await subscriptions())[0].id, ['slow-success'])

  await page.getByTestId('retry-now').click()
  await expect(page.getByTestId('past-due')).toContainText('Waiting for your bank’s answer')
  await expect(page.getByTestId('retry-now')).toBeDisabled()
  await expect(page.getByTestId('attempt').first()).toContainText('Awaiting an answer')

  await standin.moveClock('2027-01-15T09:00:00Z')
  await expect(page.getByTestId('standing')).toHaveText('Active')
  await expect(page.getByTestId('attempt')).toHaveText([/Paid/, /Card declined/])
})
