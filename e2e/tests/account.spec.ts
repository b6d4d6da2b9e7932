import { expect, newEmail, openApp, signIn, test } from '../support/fixtures'

const PASSWORD = 'a long new password'

async function enterCode(page, standin, email) {
  await expect(page.getByTestId('code')).toBeVisible()
  await page.getByTestId('code').fill(await standin.latestCode(email))
  await page.getByTestId('submit-code').click()
}

test('signing up takes the zone and the currency from the device', async ({
  standin,
  newDevice,
}) => {
  const page = await newDevice({ locale: 'de-DE', timezoneId: 'Europe/Berlin' })
  const email = newEmail()
  await page.goto('/app/')
  await page.getByTestId('email').fill(` ${email.toUpperCase()} `)
  await page.getByTestId('switch-auth').click()
  await expect(page.getByTestId('sign-up-screen')).toBeVisible()
  await page.getByTestId('password').fill(PASSWORD)
  await page.getByTestId('password').press('Enter')
  await expect(page.getByTestId('tab-home')).toBeVisible()

  const { user } = await standin.call('POST', '/auth/login', { email, password: PASSWORD })
  expect(user).toMatchObject({ timeZone: 'Europe/Berlin', defaultCurrency: 'EUR' })
})

test('mistakes are explained in place and what was typed stays', async ({ page, standin }) => {
  const owner = await standin.signUp()
  await page.goto('/app/sign-up')
  await page.getByTestId('email').fill('not an address')
  await page.getByTestId('password').fill('short')
  await page.getByTestId('submit').click()
  await expect(page.getByTestId('email-error')).toContainText('Enter an email address')
  await expect(page.getByTestId('password-error')).toContainText('at least 8')

  await page.getByTestId('email').fill(owner.email)
  await page.getByTestId('password').fill(PASSWORD)
  await page.getByTestId('submit').click()
  await expect(page.getByRole('alert')).toContainText(/account/i)

  await page.getByTestId('switch-auth').click()
  await expect(page.getByTestId('sign-in-screen')).toBeVisible()
  await page.getByTestId('password').fill('the wrong password')
  await page.getByTestId('submit').click()
  await expect(page.getByRole('alert')).toContainText(/password/i)
  await expect(page.getByTestId('email')).toHaveValue(owner.email)
  await expect(page.getByTestId('password')).toHaveValue('the wrong password')
})

test('a code makes an account, and a wrong one can be corrected', async ({ page, standin }) => {
  const email = newEmail()
  await page.goto('/app/sign-up')
  await page.getByTestId('email').fill(email)
  await page.getByTestId('use-code').click()
  await expect(page.getByTestId('code')).toBeVisible()
  const code = await standin.latestCode(email)
  await page.getByTestId('code').fill(code === '000000' ? '000001' : '000000')
  await page.getByTestId('submit-code').click()
  await expect(page.getByRole('alert')).toContainText(/code/i)

  await page.getByTestId('code').fill(`${code.slice(0, 3)} ${code.slice(3)}`)
  await page.getByTestId('submit-code').click()
  await page.getByTestId('tab-settings').click()
  await expect(page.getByTestId('change-password')).toContainText('Set a password')
})

for (const [way, verified, explanation] of [
  ['forgot-password', true, 'Your code worked'],
  ['use-code', false, 'someone else could have registered it'],
] as const) {
  test(`${way} leads to a new password, saying "${explanation}"`, async ({ page, standin }) => {
    const { email } = await standin.signUp({ verified })
    await page.goto('/app/')
    await page.getByTestId('email').fill(email)
    await page.getByTestId(way).click()
    await enterCode(page, standin, email)
    await expect(page.getByTestId('new-password-screen')).toContainText(explanation)
    await page.getByTestId('new-password').fill(PASSWORD)
    await page.getByTestId('save-password').click()
    await expect(page.getByTestId('tab-home')).toBeVisible()
    expect(await standin.call('POST', '/auth/login', { email, password: PASSWORD })).toHaveProperty(
      'token',
    )
  })
}

test('Home offers verification, which keeps the password', async ({ page, standin }) => {
  const owner = await standin.signUp()
  await openApp(page, owner)
  await page.getByTestId('verify').click()
  await page.getByTestId('send-code').click()
  await enterCode(page, standin, owner.email)
  await expect(page.getByTestId('verify-offer')).toHaveCount(0)
  expect(await owner.call('GET', '/me')).toMatchObject({ emailVerified: true, hasPassword: true })
})

test('a link opened while signed out is reached after signing up', async ({ page }) => {
  const link = '/app/join/7b1f0c9e-5d0a-4c57-9a55-0d6c1f3a2b41?token=a-b_c'
  await page.goto(link)
  await page.getByTestId('switch-auth').click()
  await expect(page.getByTestId('sign-up-screen')).toContainText('your invitation opens next')
  await page.getByTestId('email').fill(newEmail())
  await page.getByTestId('password').fill(PASSWORD)
  await page.getByTestId('submit').click()
  await expect(page).toHaveURL(link)
})

test('a refused session leads back to Sign in', async ({ page, standin }) => {
  const owner = await standin.signUp()
  await openApp(page, owner, '/settings')
  await expect(page.getByTestId('settings-screen')).toBeVisible()
  await standin.setFaults({ status: 401 })
  await page.reload()
  await expect(page.getByTestId('sign-in-screen')).toBeVisible()
  await standin.setFaults({})
  await signIn(page, owner)
  await expect(page.getByTestId('tab-home')).toBeVisible()
})

test('an unknown address says so and leads on', async ({ page }) => {
  await page.goto('/app/no/such/page')
  await page.getByRole('button', { name: 'Go to Home' }).click()
  await expect(page.getByTestId('sign-in-screen')).toBeVisible()
})
