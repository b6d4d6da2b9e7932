import { addBill, choose, listRows } from '../support/bills'
import { expect, openApp, test } from '../support/fixtures'

const WAYS_BACK = {
  "the screen's back button": (page) => page.getByTestId('back').click(),
  "the browser's Back": (page) => page.evaluate(() => history.back()),
}

for (const [way, goBack] of Object.entries(WAYS_BACK)) {
  test(`${way} asks before typed text is lost`, async ({ page, standin }) => {
    await openApp(page, await standin.signUp())
    await page.getByTestId('tab-add').click()
    await page.getByTestId('name').fill('Rent')

    await goBack(page)
    await page.getByRole('button', { name: 'Keep editing' }).click()
    await expect(page.getByTestId('name')).toHaveValue('Rent')

    await goBack(page)
    await page.getByRole('button', { name: 'Discard' }).click()
    await expect(page.getByTestId('tab-home')).toBeVisible()
    await expect(page).toHaveURL('/app/')
  })
}

test('a wide window shows the app in a phone-width column', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 })
  await page.goto('/app/sign-in')
  await expect(page.getByTestId('sign-in-screen')).toBeVisible()
  expect(await page.getByTestId('sign-in-screen').boundingBox()).toMatchObject({
    x: 400,
    width: 480,
  })
})

test('a long list grows as it is scrolled, keeps its place under a bill, and starts again for a new order', async ({
  page,
  standin,
}) => {
  const owner = await standin.signUp()
  for (let n = 10; n < 70; n += 1) await addBill(owner, { name: `Bill ${n}` })
  await openApp(page, owner, '/expenses')
  await expect(listRows(page).first()).toContainText('Bill 10')
  expect(await listRows(page).count()).toBeLessThan(60)

  const lastRow = listRows(page).filter({ hasText: 'Bill 69' })
  await expect(async () => {
    await listRows(page).last().scrollIntoViewIfNeeded()
    expect(await lastRow.count()).toBe(1)
  }).toPass()
  await lastRow.click()
  await page.getByTestId('back').click()
  await expect(lastRow).toBeInViewport()

  await choose(page, 'sort', 'name')
  await expect(listRows(page).first()).toBeInViewport()
})

test('the keyboard presses buttons and reaches no screen that is out of sight', async ({
  page,
  standin,
}) => {
  const owner = await standin.signUp()
  await addBill(owner)
  await openApp(page, owner)
  await page.getByTestId('tab-expenses').press('Enter')
  await listRows(page).press('Space')
  await expect(page.getByTestId('expense-name')).toHaveText('Rent')

  await page.getByTestId('back').focus()
  await page.keyboard.press('Shift+Tab')
  await expect(page.locator('[aria-hidden="true"] :focus')).toHaveCount(0)
})
