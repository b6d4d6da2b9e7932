import { screen } from 'expo-router/testing-library'
import { createExpense } from '@/entities/expense'
import { RENT } from '@/shared/testing/bills'
import {
  press,
  setToday,
  showScreens,
  type,
  waitingEdits,
  whileStorageIsFull,
  withOfflineStore,
} from '@/shared/testing/offline-screens'
import { EditExpenseScreen, NewExpenseScreen } from './expense-form-screens'

withOfflineStore()

const ROUTES = { 'expense/new': NewExpenseScreen, 'expense/[id]/edit': EditExpenseScreen }

async function fillNewBill(name = 'Netflix') {
  await showScreens(ROUTES, '/expense/new')
  await type('name', name)
  await type('amount', '15,49')
}

it('saves a first bill and returns to the list', async () => {
  await fillNewBill()
  await press('save')
  expect(waitingEdits()).toMatchObject([
    { kind: 'create', fields: { name: 'Netflix', amountMinor: 1549, category: 'media' } },
  ])
  expect(screen).toHavePathname('/expenses')
})

it('keeps a category that the user picked, whatever the name becomes', async () => {
  await fillNewBill()
  await press('category')
  await press('option-fitness')
  await type('name', 'Rent')
  expect(screen.getByTestId('category')).toHaveTextContent(/Fitness/)
})

it('keeps what was typed when the device cannot store it, and saves it once on the next try', async () => {
  await fillNewBill()
  await whileStorageIsFull(() => press('save'))
  expect(screen.getByTestId('form-error')).toBeOnTheScreen()
  expect(screen.getByTestId('amount')).toHaveDisplayValue('15,49')
  await press('save')
  expect(waitingEdits()).toHaveLength(1)
})

it.each([
  ['2027-01-15', true],
  ['2027-01-14', false],
])('sends only the changed field of a bill added on %s', async (addedOn, correction) => {
  setToday(addedOn)
  const id = await createExpense(RENT)
  await showScreens(ROUTES, `/expense/${id}/edit`)
  await type('amount', '1300')
  await press('save')
  const [, change] = waitingEdits()
  expect(change.fields).toEqual({ amountMinor: 130_000, currency: 'USD' })
  expect(change.correction).toBe(correction)
})
