import { addBill, choose, fillNewBill, listRows } from '../support/bills'
import { expect, expectAccessible, openApp, test, type Account } from '../support/fixtures'

const expensesOf = async (owner: Account) => (await owner.call('GET', '/expenses')).items

test('acceptance 1: a new account opens on the empty Home', async ({ page, standin }) => {
  await openApp(page, await standin.signUp())
  await expect(page.getByTestId('home-empty')).toBeVisible()
  await expectAccessible(page)
  await page.getByRole('button', { name: 'Add your first bill' }).click()
  await expect(page.getByTestId('name')).toBeFocused()
  await expectAccessible(page)
})

test('acceptance 2: a monthly bill from 31 January keeps to the month’s end', async ({
  page,
  standin,
}) => {
  await openApp(page, await standin.signUp())
  await fillNewBill(page, { name: 'Rent', amount: '5,000.00', 'start-date': '2027-01-31' })
  await expect(page.getByTestId('preview')).toContainText('Next due Jan 31, 2027')
  await expect(page.getByTestId('preview')).toContainText(/Jan 28 at 9:00/)
  await page.getByTestId('save').click()
  await expect(listRows(page)).toContainText(['$5,000.00'])
  await expectAccessible(page)

  await listRows(page).click()
  await expect(page.getByTestId('schedule').getByTestId(/^due-/)).toContainText([
    'Jan 31',
    'Feb 28',
    'Mar 31',
    'Apr 30',
    'May 31',
    'Jun 30',
  ])
  await expectAccessible(page)
})

test('acceptance 3: a trial that ends in 3 days alerts at 09:00 today and tomorrow', async ({
  page,
  standin,
}) => {
  const owner = await standin.signUp({ reminderHour: 9 })
  const alertTimes = async () =>
    (await owner.call('GET', '/notifications')).items
      .filter(({ type }: { type: string }) => type === 'trial_ending')
      .map(({ sentAt }: { sentAt: string }) => sentAt.slice(0, 16))
      .sort()
  await openApp(page, owner)
  await fillNewBill(page, { name: 'Netflix', amount: '15.49', 'trial-end': '2027-01-18' })
  await page.getByTestId('save').click()
  await page.getByTestId('tab-home').click()
  await expect(page.getByTestId('trials')).toContainText('Ends in 3 days')
  await expect.poll(() => expensesOf(owner)).toMatchObject([{ status: 'trial', category: 'media' }])

  await standin.moveClock('2027-01-15T08:59:00Z')
  expect(await alertTimes()).toEqual([])
  await standin.moveClock('2027-01-16T09:30:00Z')
  expect(await alertTimes()).toEqual(['2027-01-15T09:00', '2027-01-16T09:00'])

  await page.reload()
  await expect(page.getByTestId('trials')).toContainText('Ends in 2 days')
  await page.getByRole('button', { name: /Inbox, \d unread/ }).click()
  await expect(page.getByTestId('inbox-screen').getByText(/trial.*ends/i)).toHaveCount(2)
})

test('acceptance 4: marking paid makes a record and moves on one cycle', async ({
  page,
  standin,
}) => {
  const owner = await standin.signUp()
  const { id } = await addBill(owner)
  await openApp(page, owner, `/expense/${id}`)
  await page.getByTestId('mark-paid').click()
  await expect(page.getByTestId('history').getByTestId('due-2027-01-31')).toContainText('Paid')
  await expect(page.getByTestId('mark-paid')).toContainText('Feb 28')
  await expect.poll(() => expensesOf(owner)).toMatchObject([{ nextDueDate: '2027-02-28' }])
  const { items } = await owner.call('GET', `/expenses/${id}/payments`)
  expect(items).toMatchObject([{ dueDate: '2027-01-31', state: 'paid', amountMinor: 120_000 }])
})

test('a monthly bill takes a name, an amount and three taps, with its reminder on', async ({
  page,
  standin,
}) => {
  const owner = await standin.signUp()
  await openApp(page, owner)
  await page.getByTestId('tab-add').tap()
  await expect(page.getByTestId('name')).toBeFocused()
  await page.keyboard.type('Phone')
  await page.getByTestId('amount').tap()
  await page.keyboard.type('1,5')
  await expect(page.getByTestId('amount-hint')).toHaveText('$1.50')
  await page.getByTestId('save').tap()

  await expect(listRows(page)).toContainText(['$1.50'])
  await expect
    .poll(() => expensesOf(owner))
    .toMatchObject([{ name: 'Phone', amountMinor: 150, cycle: 'monthly', reminderLeadDays: 3 }])
})

test('yen have no decimals and are never added to dollars', async ({ page, standin }) => {
  const owner = await standin.signUp()
  await addBill(owner)
  await openApp(page, owner)
  await fillNewBill(page, { name: 'Manga', amount: '1500.5' })
  await page.getByTestId('currency').click()
  await page.getByTestId('option-search').fill('yen')
  await page.getByTestId('option-JPY').click()
  await page.getByTestId('save').click()
  await expect(page.getByTestId('amount-error')).toContainText('JPY')
  await page.getByTestId('amount').fill('1500')
  await page.getByTestId('save').click()

  await page.getByTestId('tab-home').click()
  await expect(page.getByTestId('month-total')).toHaveText('$1,200.00')
  await expect(page.getByTestId('month-JPY')).toContainText('¥1,500')
})

test('Home puts an unpaid date first, pays it in one tap and takes that back', async ({
  page,
  standin,
}) => {
  const owner = await standin.signUp()
  await openApp(page, owner)
  await fillNewBill(page, { name: 'Water', amount: '40', 'start-date': '2026-12-05' })
  await expect(page.getByTestId('preview')).toContainText('Next due Feb 5')
  await page.getByTestId('earlier-due').click()
  await page.getByTestId('save').click()
  await page.getByTestId('tab-home').click()
  await expect(page.getByTestId('overdue')).toContainText('10 days overdue')
  await expectAccessible(page)

  await page.getByTestId('overdue').getByRole('checkbox').click()
  await expect(page.getByTestId('month-paid')).toHaveText('$40.00')
  await expect(page.getByTestId('up-next')).toContainText('Feb 5')
  await page.getByTestId('paid-today').getByRole('checkbox').click()
  await expect(page.getByTestId('month-left')).toHaveText('$40.00')
  await expect.poll(() => expensesOf(owner)).toMatchObject([{ nextDueDate: '2027-01-05' }])
})

test('the list searches, filters and sorts', async ({ page, standin }) => {
  const owner = await standin.signUp()
  await addBill(owner)
  await addBill(owner, {
    name: 'Électricité',
    category: 'utilities',
    amountMinor: 8640,
    startDate: '2027-01-20',
  })
  await openApp(page, owner, '/expenses')
  // The list reuses its rows, so only their places tell the order.
  const names = () =>
    listRows(page).evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => /Rent|Électricité/.exec(row.textContent)?.[0]),
    )
  await expect.poll(names).toEqual(['Électricité', 'Rent'])
  await choose(page, 'sort', 'amount')
  await expect.poll(names).toEqual(['Rent', 'Électricité'])
  await page.getByTestId('search').fill('ELECTRICITE')
  await expect.poll(names).toEqual(['Électricité'])
  await choose(page, 'filter-status', 'paused')
  await page.getByRole('button', { name: 'Clear filters' }).click()
  await choose(page, 'filter-category', 'other')
  await expect.poll(names).toEqual(['Rent'])
})

test('an edit returns to the list, and a deleted bill’s link says that it is gone', async ({
  page,
  standin,
}) => {
  const owner = await standin.signUp()
  const { id } = await addBill(owner)
  await openApp(page, owner, '/expenses')
  await listRows(page).click()
  await page.getByTestId('edit').click()
  await page.getByTestId('amount').fill('1.250,00')
  await page.getByTestId('back').last().click()
  await page.getByRole('button', { name: 'Keep editing' }).click()
  await page.getByTestId('save').click()
  await expect(listRows(page)).toContainText(['$1,250.00'])

  await listRows(page).click()
  await page.getByTestId('delete').click()
  await page.getByTestId('confirm').click()
  await expect(page.getByTestId('expenses-empty')).toBeVisible()
  await expect.poll(() => expensesOf(owner)).toEqual([])
  await page.goto(`/app/expense/${id}`)
  await expect(page.getByTestId('expense-gone')).toBeVisible()
})

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles', now: '2027-08-01T03:00:00Z' })

  test('a bill for 1 August is tomorrow’s on the evening of 31 July', async ({ page, standin }) => {
    await openApp(page, await standin.signUp({ timeZone: 'America/Los_Angeles' }))
    await expect(page.getByTestId('home-empty')).toBeVisible()
    await fillNewBill(page, { name: 'Rent', amount: '900', 'start-date': '2027-08-01' })
    await page.getByTestId('save').click()
    await expect(listRows(page)).toContainText(['Due tomorrow'])
    await listRows(page).click()
    await expect(page.getByTestId('due-2027-08-01')).toContainText('Aug 1, 2027')
  })
})
