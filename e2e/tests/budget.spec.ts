import { addBill } from '../support/bills'
import { expect, expectAccessible, openApp, test } from '../support/fixtures'

test('limits are checked, saved and shown again', async ({ page, standin }) => {
  const owner = await standin.signUp()
  await openApp(page, owner, '/budget')
  await page.getByTestId('limit-media').fill('12.3456')
  await page.getByTestId('save-budget').click()
  await expect(page.getByText('Enter an amount')).toBeVisible()
  await expect(page.getByText('USD has 2 decimal places')).toBeVisible()
  await expectAccessible(page)

  await page.getByTestId('limit-total').fill('20,000.00')
  await page.getByTestId('limit-media').fill('86,40')
  await page.getByTestId('save-budget').click()
  await expect(page.getByTestId('toast')).toContainText('Budget saved')
  expect(await owner.call('GET', '/budgets/2027-01')).toMatchObject({
    totalLimitMinor: 2_000_000,
    categoryLimits: { media: 8640 },
  })

  await page.goto('/app/budget')
  await expect(page.getByTestId('limit-media')).toHaveValue('86.40')
})

test('acceptance 5: spending past the budget alerts once and turns the bar red', async ({
  page,
  standin,
}) => {
  const owner = await standin.signUp()
  await owner.call('PUT', '/budgets/2027-01', { totalLimitMinor: 2_000_000 })
  const rent = { name: 'Rent', currency: 'USD', cycle: 'monthly', startDate: '2027-01-31' }
  await owner.call('POST', '/expenses', { ...rent, amountMinor: 2_100_000 })
  await standin.moveClock('2027-01-27T12:00:00Z')

  await openApp(page, owner)
  await expect(page.getByTestId('budget-status')).toHaveText('$1,000.00 over budget')
  const fill = page.getByTestId('budget-progress-fill')
  await expect(fill).toHaveCSS('background-color', 'rgb(220, 38, 38)')
  const { items } = await owner.call('GET', '/notifications')
  expect(items.map(({ type }: { type: string }) => type)).toEqual(['over_budget'])
})

test('a limit stands beside what is due, and the budget can be removed', async ({
  page,
  standin,
}) => {
  const owner = await standin.signUp()
  await addBill(owner)
  await owner.call('PUT', '/budgets/2026-12', { totalLimitMinor: 150_000 })
  await openApp(page, owner)
  await page.getByTestId('budget-bar').click()
  await expect(page.getByTestId('limit-total-hint')).toHaveText(
    '$1,500.00 · Due this month: $1,200.00',
  )

  await page.getByTestId('remove-budget').click()
  await page.getByTestId('confirm').click()
  await expect(page.getByTestId('set-budget')).toBeVisible()
})
