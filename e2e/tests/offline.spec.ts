import type { Page } from '@playwright/test'
import { addBill, fillNewBill, listRows } from '../support/bills'
import { expect, expectAccessible, openApp, signIn, test, type Account } from '../support/fixtures'

const billsOf = async (owner: Account) => (await owner.call('GET', '/expenses')).items
const namesOf = async (owner: Account) =>
  (await billsOf(owner)).map(({ name }: { name: string }) => name).sort()

async function goOffline(page: Page) {
  await page.evaluate(() => navigator.serviceWorker.ready)
  await page.context().setOffline(true)
  await expect(page.getByTestId('offline-banner')).toContainText("You're offline")
}

async function reconnect(page: Page) {
  await page.context().setOffline(false)
  await expect(page.getByTestId('sync-status')).toHaveCount(0)
}

async function saveNewBill(page: Page, name: string) {
  await fillNewBill(page, { name, amount: '10' })
  await page.getByTestId('save').click()
  await expect(listRows(page).filter({ hasText: name })).toBeVisible()
}

async function editBill(page: Page, field: string, value: string) {
  await page.getByTestId('edit').click()
  await page.getByTestId(field).fill(value)
  await page.getByTestId('save').click()
  await expect(page.getByTestId('expense-form')).toHaveCount(0)
}

test('acceptance 11: a name edited offline reaches a second device, and meets its edit', async ({
  page: phone,
  newDevice,
  standin,
}) => {
  const owner = await standin.signUp()
  const { id } = await addBill(owner)
  const tablet = await newDevice()
  for (const device of [phone, tablet]) {
    await openApp(device, owner, `/expense/${id}`)
    await expect(device.getByTestId('expense-name')).toHaveText('Rent')
  }

  await goOffline(phone)
  await editBill(phone, 'name', 'Flat')
  await expect(phone.getByTestId('offline-banner')).toContainText('1 edit waiting')
  await expectAccessible(phone)
  await editBill(tablet, 'amount', '1300')
  await expect.poll(() => billsOf(owner)).toMatchObject([{ name: 'Rent', amountMinor: 130_000 }])
  await reconnect(phone)

  for (const device of [phone, tablet]) {
    await expect(device.getByTestId('expense-name')).toHaveText('Flat', { timeout: 30_000 })
    await expect(device.getByTestId('expense-amount')).toContainText('$1,300.00')
  }
})

test('a payment and three bills made offline survive a start with no network', async ({
  page,
  standin,
}) => {
  const owner = await standin.signUp()
  const { id } = await addBill(owner)
  await openApp(page, owner)
  await expect(page.getByTestId('month-total')).toHaveText('$1,200.00')
  await goOffline(page)
  await page.getByTestId(`tick-${id}`).click()
  for (const name of ['Gym', 'Phone', 'Water']) await saveNewBill(page, name)

  await page.goto('/app/')

  await expect(page.getByTestId('month-paid')).toContainText('$1,200.00')
  await expect(page.getByTestId('offline-banner')).toContainText('4 edits waiting')
  await reconnect(page)
  expect(await namesOf(owner)).toEqual(['Gym', 'Phone', 'Rent', 'Water'])
  expect(await owner.call('GET', `/expenses/${id}`)).toMatchObject({ nextDueDate: '2027-02-28' })
  await expect(page.getByTestId('month-paid')).toContainText('$1,200.00')
})

test('two tabs see and keep each other’s edits', async ({ page, context, standin }) => {
  const owner = await standin.signUp()
  await openApp(page, owner, '/expenses')
  const other = await context.newPage()
  await other.goto('/app/expenses')
  await expect(other.getByTestId('expenses-empty')).toBeVisible()
  await goOffline(page)

  await saveNewBill(page, 'Gym')
  await saveNewBill(other, 'Phone')
  await expect(listRows(page)).toHaveCount(2)
  await other.close()
  await reconnect(page)

  expect(await namesOf(owner)).toEqual(['Gym', 'Phone'])
})

test('a 401 loses no waiting edit, and the next account sees none', async ({ page, standin }) => {
  const [owner, guest] = [await standin.signUp(), await standin.signUp()]
  await openApp(page, owner)
  await expect(page.getByTestId('home-empty')).toBeVisible()
  await goOffline(page)
  await saveNewBill(page, 'Gym')
  await standin.setFaults({ status: 401 })
  await reconnect(page)
  await expect(page.getByTestId('sign-in-screen')).toBeVisible()
  await standin.setFaults({})

  await signIn(page, guest)
  await expect(page.getByTestId('home-empty')).toBeVisible()
  await page.getByTestId('tab-settings').click()
  await page.getByTestId('sign-out').click()
  await page.getByTestId('confirm').click()
  await signIn(page, owner)

  await expect.poll(() => namesOf(owner)).toEqual(['Gym'])
  expect(await namesOf(guest)).toEqual([])
})

test('a damaged store says so, keeps its queue and comes back from the server', async ({
  page,
  standin,
}) => {
  const owner = await standin.signUp()
  await addBill(owner)
  await openApp(page, owner, '/expenses')
  await expect(listRows(page)).toHaveCount(1)
  await goOffline(page)
  await saveNewBill(page, 'Gym')
  await page.evaluate(() => {
    for (const key of Object.keys(localStorage)) {
      if (key.includes(':cache:')) localStorage.setItem(key, '{"cur')
    }
  })

  await page.reload()

  await expect(page.getByTestId('store-trouble')).toContainText('damaged')
  await reconnect(page)
  await expect(listRows(page)).toHaveCount(2)
})
