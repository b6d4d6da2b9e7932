import { addBill, listRows } from '../support/bills'
import { expect, expectAccessible, openApp, signIn, test } from '../support/fixtures'

test('after a deletion, signing in shows the pending notice and no expenses', async ({
  page,
  standin,
}) => {
  const owner = await standin.signUp()
  await addBill(owner)
  await openApp(page, owner, '/expenses')
  await expect(listRows(page)).toHaveCount(1)

  await page.getByTestId('tab-settings').click()
  await page.getByTestId('delete-my-data').click()
  await expect(page.getByTestId('delete-my-data-sheet')).toContainText('within 30 days')
  await page.getByTestId('confirm').click()
  await expect(page.getByTestId('session-ended')).toContainText('has been deleted')
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Rent')

  await signIn(page, owner)
  await page.getByTestId('tab-settings').click()
  await expect(page.getByTestId('settings-screen').getByTestId('deletion-notice')).toBeVisible()
  await expect(page.getByTestId('delete-my-data')).toHaveCount(0)
  await expectAccessible(page)
  await page.getByTestId('tab-home').click()
  await expect(page.getByTestId('home-screen')).toBeVisible()
  await page.getByTestId('tab-expenses').click()
  await expect(page.getByTestId('expenses-screen')).toBeVisible()
  await expect(listRows(page)).toHaveCount(0)
})

test('a deletion asked for offline says so and deletes nothing', async ({
  page,
  context,
  standin,
}) => {
  const owner = await standin.signUp()
  await openApp(page, owner, '/settings')
  await page.getByTestId('delete-my-data').click()
  await context.setOffline(true)
  await page.getByTestId('confirm').click()
  await expect(page.getByTestId('confirm-error')).toBeVisible()
  await page.getByTestId('confirm-cancel').click()
  await expect(page.getByTestId('profile')).toBeVisible()
  expect(await owner.call('GET', '/me')).toMatchObject({ deletionRequestedAt: null })
})
