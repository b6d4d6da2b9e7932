import { expect, expectAccessible, openApp, test } from '../support/fixtures'

const LONG_NAME = 'Electricity, water and heating for the flat on the 4th floor'

/** A household that has some of everything, and the studio that it pays. */
async function fillAccounts(standin) {
  const owner = await standin.signUp({ verified: true })
  const [member, studio] = [await standin.signUp({ verified: true }), await standin.signUp()]
  const bill = (fields) =>
    owner.call('POST', '/expenses', {
      currency: 'USD',
      cycle: 'monthly',
      startDate: '2027-01-18',
      ...fields,
    })
  const expense = await bill({ name: LONG_NAME, amountMinor: 120_000, category: 'utilities' })
  await bill({ name: 'Films', amountMinor: 999, category: 'media', trialEndDate: '2027-01-19' })
  await bill({ name: 'Phone', amountMinor: 1500, currency: 'JPY', startDate: '2027-01-15' })
  await owner.call('PUT', '/budgets/2027-01', { totalLimitMinor: 50_000 })
  const split = await owner.call('POST', '/splits', {
    expenseId: expense.id,
    method: 'equal',
    members: [{ email: owner.email }, { email: member.email }],
  })

  await studio.call('PUT', '/provider', { businessName: 'Studio', payoutCurrency: 'USD' })
  await studio.call('PATCH', '/me', { mode: 'provider' })
  const plan = await studio.call('POST', '/plans', {
    name: LONG_NAME,
    amountMinor: 4500,
    currency: 'USD',
    interval: 'monthly',
  })
  const { url } = await owner.call('POST', '/checkouts', { planId: plan.id })
  const card = { cardNumber: '4000000000000002', expiry: '12/39', cvc: '123' }
  await fetch(url, { method: 'POST', body: new URLSearchParams(card) })
  await standin.moveClock('2027-01-16T10:00:00Z')
  const [subscription] = (await owner.call('GET', '/subscriptions')).items
  return { owner, member, studio, expense, split, plan, subscription }
}

/** Each screen's route, followed by the testIDs that open its sheets. */
const SCREENS = {
  owner: ({ expense, split, subscription }) => [
    ['/'],
    ['/expenses'],
    ['/insights'],
    ['/budget'],
    ['/inbox'],
    ['/settings', 'profile', 'reminder-time', 'default-currency', 'change-password', 'sign-out'],
    ['/expense/new'],
    [`/expense/${expense.id}`],
    [`/expense/${expense.id}/edit`],
    [`/expense/${expense.id}/split`],
    ['/splits'],
    [`/split/${split.id}`],
    ['/subscriptions'],
    [`/subscription/${subscription.id}`],
  ],
  member: ({ split, plan }) => [
    ['/'],
    ['/splits'],
    [`/join/${split.id}`],
    [`/subscribe/${plan.id}`],
  ],
  studio: ({ plan, subscription }) => [
    ['/dashboard'],
    ['/plans'],
    ['/plan/new'],
    [`/plan/${plan.id}`],
    ['/customers'],
    [`/customer/${subscription.id}`],
    ['/business'],
  ],
}

async function checkBothThemes(page) {
  await expect(page.getByRole('heading').first()).toBeVisible()
  await expect(page.getByTestId('loading')).toHaveCount(0)
  await expect
    .soft(page.getByTestId(/^(crash-screen|not-found-screen|error-state)$/), page.url())
    .toHaveCount(0, { timeout: 1 })
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme })
    await expect(page.locator('html')).toHaveClass(colorScheme)
    await expectAccessible(page)
  }
}

test.describe.configure({ timeout: 360_000 })

for (const [role, screensOf] of Object.entries(SCREENS)) {
  test(`the ${role}'s screens are accessible`, async ({ page, standin }) => {
    const records = await fillAccounts(standin)
    await openApp(page, records[role])
    for (const [route, ...sheets] of screensOf(records)) {
      await page.goto(`/app${route}`)
      await checkBothThemes(page)
      for (const opener of sheets) {
        await page.getByTestId(opener).click()
        await checkBothThemes(page)
        await page.getByTestId('sheet-close').click()
      }
    }
  })
}

test('signing in and up is accessible, with its errors showing', async ({ page }) => {
  for (const route of ['/sign-in', '/sign-up']) {
    await page.goto(`/app${route}`)
    await page.getByTestId('submit').click()
    await expect(page.getByTestId('email-error')).toBeVisible()
    await checkBothThemes(page)
  }
})
