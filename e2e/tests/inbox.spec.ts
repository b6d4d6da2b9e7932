import { expect, openApp, test } from '../support/fixtures'

test('alerts are counted, open their record, and say when it is gone', async ({
  page,
  standin,
}) => {
  const owner = await standin.signUp()
  const addBill = (name) =>
    owner.call('POST', '/expenses', {
      name,
      amountMinor: 1250,
      currency: 'USD',
      cycle: 'monthly',
      startDate: '2027-01-18',
    })
  const [rent, gym] = [await addBill('Rent'), await addBill('Gym'), await addBill('Phone')]
  await standin.moveClock('2027-01-15T09:00:00Z')
  await owner.call('DELETE', `/expenses/${gym.id}`)
  await openApp(page, owner)
  await expect(page.getByTestId('unread-count')).toHaveText('3')

  await page.getByTestId('inbox-button').click()
  await page.getByText('Gym is due').click()
  await expect(page.getByTestId('toast')).toContainText('has been deleted')

  await page.getByText('Rent is due').click()
  await expect(page).toHaveURL(`/app/expense/${rent.id}`)
  await page.getByTestId('back').filter({ visible: true }).click()
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(1)

  await page.getByTestId('mark-all-read').click()
  await expect
    .poll(async () => (await owner.call('GET', '/notifications')).items.map(({ read }) => read))
    .toEqual([true, true, true])
})

test('an empty inbox says what will come', async ({ page, standin }) => {
  await openApp(page, await standin.signUp(), '/inbox')
  await expect(page.getByTestId('inbox-empty')).toBeVisible()
  await page.getByTestId('back').click()
  await expect(page.getByTestId('tab-home')).toBeVisible()
})
