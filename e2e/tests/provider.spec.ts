import {
  expect,
  expectAccessible,
  openApp,
  test,
  type Account,
  type Standin,
} from '../support/fixtures'

const PAYS = '4242424242424242'
const DECLINES = '4000000000000002'

async function studio(standin: Standin) {
  const provider = await standin.signUp({ mode: 'provider' })
  await provider.call('PUT', '/provider', { businessName: 'Studio', payoutCurrency: 'USD' })
  return provider
}

const addPlan = (provider: Account, name = 'Yoga') =>
  provider.call('POST', '/plans', { name, amountMinor: 4500, interval: 'monthly' })

async function subscribe(
  standin: Standin,
  planId: string,
  displayName: string,
  cardNumber: string,
) {
  const payer = await standin.signUp({ displayName })
  const { url } = await payer.call('POST', '/checkouts', { planId })
  const body = new URLSearchParams({ cardNumber, expiry: '12/35', cvc: '123' })
  expect((await fetch(url, { method: 'POST', body })).ok).toBe(true)
}

test('a new business makes a plan, shares it and sees its first customer', async ({
  page,
  standin,
}) => {
  const provider = await standin.signUp()
  await openApp(page, provider, '/business')
  await page.getByTestId('business-name').fill('Studio')
  await page.getByTestId('save-business').click()
  await page.getByTestId('create-plan').click()

  await page.getByTestId('plan-name').fill('Yoga')
  await page.getByTestId('plan-trial').fill('91')
  await page.getByTestId('save-plan').click()
  await expect(page.getByTestId('plan-amount-error')).toHaveText('Enter an amount')
  await expect(page.getByTestId('plan-trial-error')).toContainText('0 to 90')
  await page.getByTestId('plan-amount').fill('45,50')
  await page.getByTestId('plan-trial').fill('')
  await page.getByTestId('save-plan').click()

  await page.getByTestId('share-plan').click()
  await expect(page.getByTestId('toast')).toHaveText('Link copied')
  const [plan] = (await provider.call('GET', '/plans')).items
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe(plan.inviteUrl)

  await page.getByTestId('back').click()
  await expect(page.getByTestId('figure-activeCustomers')).toHaveText('0')
  await subscribe(standin, plan.id, 'Member', PAYS)
  await expect(page.getByTestId('figure-activeCustomers')).toHaveText('1')
  await expect(page.getByTestId('collected')).toHaveText('$45.50')
  await expect(page.getByTestId('settlement')).toContainText('$45.50')
  await expect(page.getByTestId('test-mode')).toBeVisible()
  await expectAccessible(page)
})

test('a plan with subscribers keeps its price, and is renamed and archived', async ({
  page,
  standin,
}) => {
  const provider = await studio(standin)
  await subscribe(standin, (await addPlan(provider)).id, 'Member', PAYS)
  await openApp(page, provider, '/plans')
  await page.getByTestId('plan-row').click()
  await expect(page.getByTestId('plan-amount')).not.toBeEditable()

  await page.getByTestId('plan-name').fill('Evening yoga')
  await page.getByTestId('archive-plan').click()
  await page.getByTestId('confirm').click()
  await expect(page.getByTestId('plan-archived')).toBeVisible()
  await page.getByTestId('save-plan').click()
  await expect(page.getByTestId('plan-row')).toContainText(/Evening yoga.*Archived/s)
})

test('a declined customer is marked as paid another way, then cancelled', async ({
  page,
  standin,
}) => {
  const provider = await studio(standin)
  await subscribe(standin, (await addPlan(provider)).id, 'Member', DECLINES)
  await openApp(page, provider)
  await expect(page.getByTestId('figure-awaitingRetry')).toHaveText('$45.00')
  await page.getByTestId('retries').getByTestId('customer-row').click()
  await expect(page.getByTestId('next-step')).toContainText('Next retry Jan 16')
  await expect(page.getByTestId('attempt')).toContainText('Card declined')
  await expectAccessible(page)

  await page.getByTestId('paid-elsewhere').click()
  await page.getByTestId('confirm').click()
  await expect(page.getByTestId('confirm')).toHaveCount(0)
  await expect(page.getByTestId('customer-state')).toHaveText('Active')
  await expect(page.getByTestId('attempt').first()).toContainText('Marked by you')

  await page.getByTestId('cancel-customer').click()
  await page.getByTestId('confirm').click()
  await expect(page.getByTestId('customer-state')).toHaveText('Cancelled')
  await page.getByTestId('back').click()
  await expect(page.getByTestId('figure-awaitingRetry')).toHaveText('$0.00')
})

test('customers are filtered and searched, and cannot be changed offline', async ({
  page,
  context,
  standin,
}) => {
  const provider = await studio(standin)
  const { id } = await addPlan(provider)
  await subscribe(standin, id, 'Morning member', PAYS)
  await subscribe(standin, id, 'Evening member', DECLINES)
  await openApp(page, provider, '/customers')
  const rows = page.getByTestId('customer-row').filter({ visible: true })
  await expect(rows).toHaveCount(2)
  await page.getByTestId('state-past_due').click()
  await expect(rows).toHaveText([/Evening member/])
  await page.getByTestId('state-all').click()
  await page.getByTestId('customer-search').fill('MORNING')
  await expect(rows).toHaveText([/Morning member/])

  await rows.click()
  await expect(page.getByTestId('cancel-customer')).toBeEnabled()
  await context.setOffline(true)
  await expect(page.getByTestId('cancel-customer')).toBeDisabled()
})

test('the mode switch asks for a business profile only the first time', async ({
  page,
  standin,
}) => {
  await openApp(page, await standin.signUp(), '/settings')
  await page.getByTestId('mode-switch').click()
  await page.getByTestId('business-name').fill('Studio')
  await page.getByTestId('save-business').click()
  await expect(page).toHaveURL('/app/dashboard')

  await page.getByTestId('tab-settings').click()
  await page.getByTestId('mode-switch').click()
  await expect(page.getByTestId('tab-home')).toBeVisible()
  await page.getByTestId('mode-switch').click()
  await expect(page.getByTestId('tab-dashboard')).toBeVisible()
})

test('a long list loads its next page as it is scrolled', async ({ page, standin }) => {
  const provider = await studio(standin)
  for (let count = 0; count < 51; count++) await addPlan(provider, `Class ${count}`)
  const { items } = await provider.call('GET', '/plans')
  await openApp(page, provider, '/plans')
  await page.getByText(items[2].name, { exact: true }).hover()
  await expect(async () => {
    await page.mouse.wheel(0, 3000)
    await expect(page.getByText(items[50].name, { exact: true })).toBeVisible({ timeout: 500 })
  }).toPass({ timeout: 30_000 })
})
