import { expect, openApp, signIn, test } from '../support/fixtures'

test('the name, the reminder time and the currency are saved', async ({ page, standin }) => {
  const owner = await standin.signUp()
  await openApp(page, owner, '/settings')

  await page.getByTestId('profile').click()
  await page.getByTestId('display-name').fill('  Flat 4B ')
  await page.getByTestId('save-name').click()
  await expect(page.getByTestId('profile')).toContainText('Flat 4B')

  await page.getByTestId('reminder-time').click()
  await page.getByTestId('option-0').click()
  await expect(page.getByTestId('reminder-time')).toContainText(/12:00\sAM/)

  await page.getByTestId('default-currency').click()
  await page.getByTestId('option-search').fill('yen')
  await page.getByTestId('option-JPY').click()

  await expect
    .poll(() => owner.call('GET', '/me'))
    .toMatchObject({ displayName: 'Flat 4B', reminderHour: 0, defaultCurrency: 'JPY' })
})

test('a setting that cannot be saved says so and goes back', async ({ page, context, standin }) => {
  await openApp(page, await standin.signUp(), '/settings')
  await page.getByTestId('reminder-time').click()
  await context.setOffline(true)
  await page.getByTestId('option-18').click()
  await expect(page.getByTestId('toast')).toBeVisible()
  await expect(page.getByTestId('reminder-time')).toContainText(/9:00\sAM/)
})

test('changing the password needs the current one', async ({ page, standin }) => {
  const owner = await standin.signUp()
  const password = 'another long password'
  await openApp(page, owner, '/settings')
  await page.getByTestId('change-password').click()
  await page.getByTestId('current-password').fill('not the password')
  await page.getByTestId('new-password').fill(password)
  await page.getByTestId('save-password').click()
  await expect(page.getByTestId('current-password-error')).toBeVisible()

  await page.getByTestId('current-password').fill(owner.password)
  await page.getByTestId('save-password').click()
  await expect(page.getByTestId('toast')).toHaveText('Password saved')

  await page.getByTestId('sign-out').click()
  await page.getByTestId('confirm').click()
  await signIn(page, { email: owner.email, password })
  await expect(page.getByTestId('tab-home')).toHaveAttribute('aria-current', 'page')
})

test('a provider lands on the dashboard, with the provider tabs', async ({ page, standin }) => {
  const provider = await standin.signUp()
  await provider.call('PUT', '/provider', { businessName: 'Studio', payoutCurrency: 'USD' })
  await provider.call('PATCH', '/me', { mode: 'provider' })
  await openApp(page, provider)
  await expect(page).toHaveURL('/app/dashboard')
  await expect(page.getByRole('navigation')).toContainText(/Dashboard.*Plans.*Customers.*Settings/)
  await page.getByTestId('tab-add').click()
  await expect(page).toHaveURL('/app/plan/new')
})
