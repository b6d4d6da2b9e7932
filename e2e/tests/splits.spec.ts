import type { Page } from '@playwright/test'
import { addBill } from '../support/bills'
import {
  expect,
  expectAccessible,
  newEmail,
  openApp,
  test,
  type Account,
} from '../support/fixtures'

const addPlanToShare = (owner: Account, fields = {}) =>
  addBill(owner, { name: 'Family plan', amountMinor: 9000, startDate: '2027-02-01', ...fields })

async function splitEqually(owner: Account, emails: string[]) {
  const { id: expenseId } = await addPlanToShare(owner)
  const members = [owner.email, ...emails].map((email) => ({ email }))
  return owner.call('POST', '/splits', { expenseId, method: 'equal', members })
}

async function typePeople(page: Page, emails: string[]) {
  for (const [index, email] of emails.entries()) {
    if (index > 0) await page.getByTestId('add-person').click()
    await page.getByTestId(`email-${index + 1}`).fill(email)
  }
}

const detailOf = (page: Page) => page.getByTestId('split-detail')

test('100.01 among three leaves the extra with the owner', async ({ page, standin }) => {
  const owner = await standin.signUp()
  const bill = await addPlanToShare(owner, { amountMinor: 10001 })
  await openApp(page, owner, `/expense/${bill.id}`)
  await page.getByTestId('start-split').click()
  await typePeople(page, [newEmail('first'), newEmail('second')])

  await expect(page.getByTestId(/^share-\d$/)).toHaveText(['$33.35', '$33.33', '$33.33'])
  await expectAccessible(page)
  await page.getByTestId('save-split').click()

  await expect(detailOf(page).getByTestId(/^person-/)).toContainText(['$33.35', '$33.33', '$33.33'])
  await expectAccessible(page)
})

test('fixed shares of 99 out of 100 can’t be saved', async ({ page, standin }) => {
  const owner = await standin.signUp()
  const bill = await addPlanToShare(owner, { amountMinor: 10000 })
  await openApp(page, owner, `/expense/${bill.id}/split`)
  await typePeople(page, [newEmail('member')])
  await page.getByTestId('method-fixed').click()
  await page.getByTestId('weight-1').fill('49')

  await expect(page.getByTestId('save-reason')).toHaveText('Shares must total 100.00')
  await expect(page.getByTestId('left-to-assign')).toHaveText('$1.00 left to assign')
  await expect(page.getByTestId('save-split')).toBeDisabled()

  await page.getByTestId('take-rest').click()
  await expect(page.getByTestId('weight-0')).toHaveValue('51.00')
  await expect(page.getByTestId('save-split')).toBeEnabled()
})

test('mistakes and refusals lose nothing that was typed', async ({ page, standin }) => {
  const owner = await standin.signUp()
  const bill = await addPlanToShare(owner)
  const member = newEmail('member')
  await openApp(page, owner, `/expense/${bill.id}/split`)
  await typePeople(page, [member, 'member@', member.toUpperCase()])

  await expect(page.getByTestId('email-2-error')).toContainText('Enter an email address')
  await expect(page.getByTestId('email-3-error')).toHaveText('This address is already in the split')
  await expect(page.getByTestId('save-split')).toBeDisabled()

  await page.getByTestId('remove-3').click()
  await page.getByTestId('remove-2').click()
  await standin.setFaults({ status: 422 })
  await page.getByTestId('save-split').click()
  await expect(page.getByTestId('form-error')).toBeVisible()
  await expect(page.getByTestId('email-1')).toHaveValue(member)
})

test('an invitation’s link survives signing up, and works once', async ({
  page,
  standin,
  newDevice,
}) => {
  const email = newEmail('member')
  await splitEqually(await standin.signUp(), [email])
  const [link] = /http\S+/.exec((await standin.mail(email))[0]!.text)!

  await page.goto(link)
  await page.getByTestId('switch-auth').click()
  const form = page.getByTestId('sign-up-screen')
  await form.getByTestId('email').fill(email)
  await form.getByTestId('password').fill('correct horse battery')
  await form.getByTestId('submit').click()
  await expect(page.getByTestId('invitation-share')).toContainText('$45.00')
  await expectAccessible(page)
  await page.getByTestId('accept').click()
  await expect(page.getByTestId('split-own-share')).toContainText('$45.00')

  const other = await newDevice()
  await openApp(other, await standin.signUp(), link.slice(link.indexOf('/join/')))
  await expect(other.getByTestId('invitation-gone')).toBeVisible()
})

test('without the link, an unverified address is led through the code', async ({
  page,
  standin,
}) => {
  const member = await standin.signUp({ email: newEmail('member') })
  await splitEqually(await standin.signUp(), [member.email])
  await openApp(page, member, '/splits')
  await expect(page.getByTestId('splits-empty')).toBeVisible()

  await page.getByTestId('verify').click()
  await page.getByTestId('send-code').click()
  await expect(page.getByTestId('code')).toBeVisible()
  await page.getByTestId('code').fill(await standin.latestCode(member.email))
  await page.getByTestId('submit-code').click()
  await page.getByTestId('split-invitation').click()
  await page.getByTestId('decline').click()
  await page.getByTestId('confirm').click()
  await expect(page.getByTestId('splits-empty')).toBeVisible()
})

test('three months with a price rise, a late payer and a leaver', async ({
  page,
  standin,
  newDevice,
}) => {
  test.slow()
  const signUp = (role: string) =>
    standin.signUp({ email: newEmail(role.toLowerCase()), displayName: role, verified: true })
  const [owner, late, leaver] = [
    await signUp('Owner'),
    await signUp('Late'),
    await signUp('Leaver'),
  ]
  const { id, expenseId } = await splitEqually(owner, [late.email, leaver.email])
  const [latePage, leaverPage] = [await newDevice(), await newDevice()]
  const openSplit = (device: Page) => device.goto(`/app/split/${id}`)

  await test.step('January: both accept from Home', async () => {
    for (const [device, member] of [
      [latePage, late],
      [leaverPage, leaver],
    ] as const) {
      await openApp(device, member)
      await device.getByTestId('split-invitation').click()
      await device.getByTestId('accept').click()
      await expect(device.getByTestId('split-own-share')).toContainText('$30.00')
    }
  })

  await test.step('February: one pays, one is nudged, and the price rises', async () => {
    await standin.moveClock('2027-02-05T12:00:00Z')
    await openSplit(leaverPage)
    await expect(leaverPage.getByTestId('split-balance')).toContainText('$30.00')
    await leaverPage.getByTestId('pay-share').click()
    await expect(leaverPage.getByTestId('split-even')).toBeVisible()

    await openApp(page, owner, `/split/${id}`)
    await expect(page.getByTestId(`person-${late.email}`)).toContainText('Late since Feb 1')
    await page.getByTestId(`person-${late.email}`).click()
    await page.getByTestId('nudge').click()
    await expect(page.getByText('Reminder sent')).toBeVisible()

    await page.goto(`/app/expense/${expenseId}/edit`)
    await page.getByTestId('amount').fill('120')
    await expect(page.getByTestId('new-shares')).toContainText('$40.00')
    await page.getByTestId('save').click()
    await expect.poll(async () => (await late.call('GET', `/splits/${id}`)).amountMinor).toBe(12000)
  })

  await test.step('March: one leaves without paying', async () => {
    await standin.moveClock('2027-03-10T12:00:00Z')
    await openSplit(leaverPage)
    await leaverPage.getByTestId('leave-split').click()
    await leaverPage.getByTestId('confirm').click()
    await expect(leaverPage.getByTestId('split-stopped')).toBeVisible()
    await expect(leaverPage.getByTestId('split-balance')).toContainText('$40.00')
  })

  await test.step('April: both sides see the same debts, and settle them', async () => {
    await standin.moveClock('2027-04-02T12:00:00Z')
    await openSplit(latePage)
    await expect(latePage.getByTestId('split-balance')).toContainText('$130.00')
    await page.goto('/app/splits')
    await expect(page.getByTestId('owed-to-you')).toContainText('$170.00')
    await expectAccessible(page)

    await page.goto(`/app/expense/${expenseId}`)
    await page.getByTestId('delete').click()
    await expect(page.getByTestId('delete-sheet')).toContainText('still owed $170.00')

    await openSplit(page)
    for (const [{ email }, action] of [
      [late, 'settle-balance'],
      [leaver, 'waive-balance'],
    ] as const) {
      await page.getByTestId(`person-${email}`).click()
      await page.getByTestId(action).click()
      await page.getByTestId('confirm').click()
      await expect(page.getByTestId('confirm')).toHaveCount(0)
    }
    await expect(page.getByTestId('split-even')).toBeVisible()
    await openSplit(latePage)
    await expect(latePage.getByTestId('split-even')).toBeVisible()
  })

  const { items } = await late.call('GET', '/notifications')
  expect(items.map(({ message }: { message: string }) => message)).toEqual(
    expect.arrayContaining([
      'splitInvitation',
      'shareDue',
      'splitNudge',
      'shareChanged',
      'balanceSettled',
    ]),
  )
})

test('editing a split shows who has paid', async ({ page, standin }) => {
  const [owner, early, late] = [await standin.signUp(), newEmail('early'), newEmail('late')]
  const split = await splitEqually(owner, [early, late])
  await owner.call('PUT', `/splits/${split.id}/payments/2027-02-01`, { paid: true, email: early })
  await openApp(page, owner, `/expense/${split.expenseId}/split`)
  await expect(page.getByText(/^Feb 1: /)).toHaveText([/Pays the bill/, /Paid/, /Not paid yet/])
})
