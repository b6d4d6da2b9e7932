import { addBill } from '../support/bills'
import { expect, openApp, test } from '../support/fixtures'

test('a toast lets taps through, except on its Undo', async ({ page, standin }) => {
  const owner = await standin.signUp()
  const { id } = await addBill(owner)
  await openApp(page, owner)
  await page.getByTestId(`tick-${id}`).click()
  await expect(page.getByTestId('month-paid')).toHaveText('$1,200.00')

  const takesTap = await page.getByTestId('toast').evaluate((toast) => {
    const { left, top, height } = toast.getBoundingClientRect()
    return toast.parentElement.contains(document.elementFromPoint(left + 24, top + height / 2))
  })
  expect(takesTap).toBe(false)

  await page.getByTestId('toast-undo').click()
  await expect(page.getByTestId('month-paid')).toHaveText('$0.00')
})
