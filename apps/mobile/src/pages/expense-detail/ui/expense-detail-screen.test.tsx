import { screen, within } from '@testing-library/react-native'
import { createExpense } from '@/entities/expense'
import { RENT } from '@/shared/testing/bills'
import {
  press,
  setToday,
  showScreens,
  type,
  waitingEdits,
  withOfflineStore,
} from '@/shared/testing/offline-screens'
import { ExpenseDetailScreen } from './expense-detail-screen'

withOfflineStore()

async function showBill(fields = {}, addedOn = '2027-01-15') {
  setToday(addedOn)
  const id = await createExpense({ ...RENT, ...fields })
  await showScreens({ 'expense/[id]': ExpenseDetailScreen }, `/expense/${id}`)
}
const row = (section, date) => within(screen.getByTestId(section)).queryByTestId(`due-${date}`)

it('pays a later date early with another amount, and Undo restores both', async () => {
  await showBill()
  await press('due-2027-02-28')
  await type('due-amount', '86,405,1')
  await press('due-pay')
  expect(screen.getByTestId('due-amount-error')).toBeOnTheScreen()
  await type('due-amount', '86,40')
  await press('due-pay')
  expect(row('history', '2027-02-28')).toHaveTextContent(/Paid Jan 15.*\$86\.40/)
  expect(screen.getByTestId('mark-paid')).toHaveTextContent(/Jan 31/)

  await press('toast-undo')
  expect(row('schedule', '2027-02-28')).toHaveTextContent(/\$1,200\.00/)
})

it('corrects one date’s amount without paying it', async () => {
  await showBill()
  await press('due-2027-01-31')
  await type('due-amount', '140')
  await press('due-correct')
  expect(row('schedule', '2027-01-31')).toHaveTextContent(/\$140\.00/)
  expect(row('schedule', '2027-02-28')).toHaveTextContent(/\$1,200\.00/)
})

it('skips a date and reopens it from the history', async () => {
  await showBill()
  await press('due-2027-01-31')
  await press('due-skip')
  expect(row('history', '2027-01-31')).toHaveTextContent(/Skipped/)
  await press('due-2027-01-31')
  await press('due-reopen')
  expect(row('schedule', '2027-01-31')).toBeOnTheScreen()
})

it.each([
  ['settle-all', false],
  ['adopt-auto-pay', true],
])('clears a backlog with %s', async (button, autoPay) => {
  await showBill({ startDate: '2026-11-05' }, '2026-11-01')
  expect(screen.getByTestId('backlog')).toHaveTextContent(/3 payments overdue.*\$3,600\.00/)
  await press(button)
  expect(screen.queryByTestId('backlog')).toBeNull()
  expect(screen.getByTestId('mark-paid')).toHaveTextContent(/Feb 5/)
  expect(screen.queryByText('Pays automatically') !== null).toBe(autoPay)
})

it.each(['pause', 'cancel-bill'])(
  'has nothing due after %s, until it is resumed',
  async (button) => {
    await showBill()
    await press(button)
    expect(screen.queryByTestId('schedule')).toBeNull()
    expect(screen.queryByTestId('mark-paid')).toBeNull()
    await press('resume')
    expect(row('schedule', '2027-01-31')).toBeOnTheScreen()
  },
)

it('deletes only after a confirmation', async () => {
  await showBill()
  await press('delete')
  expect(waitingEdits()).toHaveLength(1)
  await press('confirm')
  expect(waitingEdits().at(-1)).toMatchObject({ kind: 'delete' })
})
