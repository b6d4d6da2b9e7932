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
