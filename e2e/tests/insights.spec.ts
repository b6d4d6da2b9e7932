import type { Page } from '@playwright/test'
import { addBill } from '../support/bills'
import { expect, expectAccessible, openApp, test, type Standin } from '../support/fixtures'

const slices = (page: Page) => page.getByTestId('pie-chart').locator('path')

async function openWithBills(page: Page, standin: Standin, route = '/insights') {
  const owner = await standin.signUp()
  await addBill(owner, { category: 'housing', startDate: '2026-05-31' })
  await addBill(owner, {
    name: 'Car',
    category: 'insurance',
    amountMinor: 90_000,
    cycle: 'quarterly',
    startDate: '2026-03-10',
  })
  await addBill(owner, {
    name: 'Editor',
    category: 'software',
    amountMinor: 6900,
    cycle: 'yearly',
    startDate: '2026-08-02',
  })
  await addBill(owner, { name: 'Storage', amountMinor: 1299, currency: 'EUR' })
  await openApp(page, owner, route)
}

test('an account without bills is told how to begin', async ({ page, standin }) => {
  await openApp(page, await standin.signUp(), '/insights')
  await page.getByTestId('insights-empty').getByRole('button').click()
  await expect(page).toHaveURL(/\/expense\/new$/)
})

for (const colorScheme of ['light', 'dark'] as const) {
  test(`charts the year and the categories in the ${colorScheme} theme`, async ({
    page,
    standin,
  }) => {
    await page.emulateMedia({ colorScheme })
    await openWithBills(page, standin)
    await expect(page.getByTestId('monthly-cost')).toHaveText('$1,505.75')
    await expect(page.getByTestId('category-software')).toContainText('$5.75')
    await expect(page.getByTestId('other-currencies')).toContainText('€12.99')
    await expect(slices(page)).toHaveCount(3)

    await page.getByTestId('toggle-amounts').click()
    await expect(page.getByTestId(/^spent-/)).toHaveCount(12)
    await expect(page.getByTestId('spent-2026-12')).toContainText('$2,100.00')
    await expectAccessible(page)

    await page.getByTestId('insights-screen').getByTestId('set-budget').click()
    await expect(page).toHaveURL(/\/budget$/)
    await page.goBack()
    await expect(slices(page)).toHaveCount(3)
  })
}

test('draws both charts offline, and a tap on a bar tells its month', async ({ page, standin }) => {
  await openWithBills(page, standin, '/')
  await expect(page.getByText('Rent').first()).toBeVisible()
  await page.context().setOffline(true)
  await page.getByTestId('tab-insights').click()

  await expect(slices(page)).toHaveCount(3)
  await expect(page.getByTestId('month-readout')).toContainText('$900.00 less than in December')
  const chart = page.getByTestId('bar-chart')
  const { width } = (await chart.boundingBox())!
  await chart.tap({ position: { x: (width * 6.5) / 12, y: 80 } })
  await expect(page.getByTestId('month-readout')).toHaveText(
    ['August 2026', '$1,269.00', '$69.00 more than in July'].join(''),
  )
})
