import { addPlan, DECLINING_CARD, openStudio, subscribe } from '../support/billing'
import { expect, openApp, test } from '../support/fixtures'

test('growth is shown for whole months, and every settlement is listed', async ({
  page,
  standin,
}) => {
  const provider = await openStudio(standin)
  const { id } = await addPlan(provider)
  const leaver = await standin.signUp()
  const leaving = await subscribe(leaver, id)
  await standin.moveClock('2027-02-10T08:00:00Z')
  await subscribe(await standin.signUp(), id)
  await standin.moveClock('2027-03-20T08:00:00Z')
  await leaver.call('POST', `/subscriptions/${leaving}/cancel`)
  await standin.moveClock('2027-05-12T08:00:00Z')

  await openApp(page, provider)
  await expect(page.getByTestId('revenue-2027-05')).toHaveText(/May.*So far.*\$45\.00/)
  await expect(page.getByTestId('revenue-2027-04')).toHaveText(/April.*Down 50%.*\$45\.00/)
  await expect(page.getByTestId('revenue-2027-03')).toContainText('No change')
  await page.getByTestId('earlier-months').click()
  await expect(page.getByTestId('revenue-2027-02')).toHaveText(/February.*Up 100%.*\$90\.00/)

  await page.getByTestId('all-settlements').click()
  const rows = page.getByTestId('settlements-screen').getByTestId('settlement')
  await expect(rows).toHaveCount(7)
  await expect(rows.first()).toHaveText(/May 10, 2027.*\$45\.00/)
})

test('the inbox tells the provider of a failed subscription', async ({ page, standin }) => {
  const provider = await openStudio(standin)
  await subscribe(await standin.signUp(), (await addPlan(provider)).id, DECLINING_CARD)
  await standin.moveClock('2027-01-21T08:00:00Z')

  await openApp(page, provider)
  await expect(page.getByTestId('unread-count')).toHaveText('1')
  await page.getByTestId('inbox-button').click()
  await page.getByTestId(/^alert-/).click()
  await expect(page.getByTestId('customer-state')).toHaveText('Failed')
})

test('a recovered payment shows, and another currency stays apart', async ({ page, standin }) => {
  const provider = await openStudio(standin)
  const payer = await standin.signUp()
  await subscribe(payer, (await addPlan(provider, { currency: 'EUR', amountMinor: 2400 })).id)
  const id = await subscribe(payer, (await addPlan(provider)).id, DECLINING_CARD)
  await standin.scriptCharges(id, ['success'])
  await payer.call('POST', `/subscriptions/${id}/retry`)

  await openApp(page, provider)
  await expect(page.getByTestId('figure-recovered')).toHaveText('$45.00')
  await expect(page.getByTestId('collected')).toHaveText('$45.00')
  await expect(page.getByTestId('figure-activeCustomers')).toHaveText('1')
  await expect(page.getByTestId('figures-EUR')).toContainText(/Collected this month\s*€24\.00/)
  await expect(page.getByTestId('figures-EUR')).toContainText(/Recovered this month\s*€0\.00/)
})
