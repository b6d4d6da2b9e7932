import { addPlan, DECLINING_CARD, openStudio, subscribe } from '../support/billing'
import { expect, expectAccessible, openApp, test } from '../support/fixtures'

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
  await subscribe(await standin.signUp(), plan.id)
  await expect(page.getByTestId('figure-activeCustomers')).toHaveText('1')
  await expect(page.getByTestId('collected')).toHaveText('$45.50')
  await expect(page.getByTestId('settlement')).toContainText('$45.50')
  await expect(page.getByTestId('test-mode')).toBeVisible()
  await expectAccessible(page)
})

test('a plan with subscribers keeps its price, and is renamed, archived and restored', async ({
  page,
  standin,
}) => {
  const provider = await openStudio(standin)
  await subscribe(await standin.signUp(), (await addPlan(provider)).id)
  await openApp(page, provider, '/plans')
  await page.getByTestId('plan-row').click()
  await expect(page.getByTestId('price-locked')).toBeVisible()
  await expect(page.getByTestId('plan-amount')).toHaveCount(0)

  await page.getByTestId('plan-name').fill('Evening yoga')
  await page.getByTestId('archive-plan').click()
  await page.getByTestId('confirm').click()
  await expect(page.getByTestId('plan-archived')).toBeVisible()
  await page.getByTestId('save-plan').click()
  await expect(page.getByTestId('plan-row')).toContainText(/Evening yoga.*Archived/s)

  await page.getByTestId('plan-row').click()
  await page.getByTestId('restore-plan').click()
  await expect(page.getByTestId('share-plan')).toBeVisible()
  expect((await provider.call('GET', '/plans')).items).toMatchObject([{ archived: false }])
})

test('a declined customer is marked as paid another way, then cancelled', async ({
  page,
  standin,
}) => {
  const provider = await openStudio(standin)
  await subscribe(await standin.signUp(), (await addPlan(provider)).id, DECLINING_CARD)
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
  await expect(page.getByTestId('attempt').first()).toContainText('Paid another way')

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
  const provider = await openStudio(standin)
  const { id } = await addPlan(provider)
  await subscribe(await standin.signUp({ displayName: 'Morning member' }), id)
  await subscribe(await standin.signUp({ displayName: 'Evening member' }), id, DECLINING_CARD)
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
  const provider = await openStudio(standin)
  for (let count = 0; count < 51; count++) await addPlan(provider, { name: `Class ${count}` })
  const { items } = await provider.call('GET', '/plans')
  await openApp(page, provider, '/plans')
  await page.getByText(items[2].name, { exact: true }).hover()
  await expect(async () => {
    await page.mouse.wheel(0, 3000)
    await expect(page.getByText(items[50].name, { exact: true })).toBeVisible({ timeout: 500 })
  }).toPass({ timeout: 30_000 })
})
