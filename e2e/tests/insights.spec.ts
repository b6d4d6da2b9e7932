import type { Page } from '@playwright/test'
import { addBill } from '../support/bills'
import { expect, expectAccessible, openApp, test, type Standin } from '../support/fixtures'

async function openWithBills(page: Page, standin: Standin) {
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
  await openApp(page, owner, '/insights')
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
    await expect(page.locator('canvas')).toHaveCount(2)

    await page.getByTestId('toggle-amounts').click()
    await expect(page.getByTestId(/^spent-/)).toHaveCount(12)
    await expect(page.getByTestId('spent-2026-12')).toContainText('$2,100.00')
    await expectAccessible(page)

    await page.getByTestId('open-budget').click()
    await expect(page).toHaveURL(/\/budget$/)
    await page.goBack()
    await expect(page.locator('canvas')).toHaveCount(2)
  })
}

test.describe('when the drawing engine cannot be fetched', () => {
  // CanvasKit leaves a rejection of its own unhandled when its file does not arrive.
  test.use({ serviceWorkers: 'block', crashWatch: ({ page: _page }, provide) => provide() })

  test('the figures still show', async ({ page, standin }) => {
    const uncaught: string[] = []
    page.on('pageerror', (error) => uncaught.push(String(error.stack)))
    await page.route('**/canvaskit.wasm', (route) => route.abort())
    await openWithBills(page, standin)
    await expect(page.getByTestId('chart-failed')).toHaveCount(2)
    await expect(page.getByTestId('category-housing')).toContainText('$1,200.00')
    expect(uncaught.filter((stack) => !stack.includes('LoadSkiaWeb'))).toEqual([])
  })
})
