import { act, screen, within } from '@testing-library/react-native'
import { createExpense } from '@/entities/expense'
import { RENT } from '@/shared/testing/bills'
import {
  press,
  showScreens,
  waitingEdits,
  whileStorageIsFull,
  withOfflineStore,
} from '@/shared/testing/offline-screens'
import { HomeScreen } from './home-screen'

withOfflineStore()

const showHome = () => showScreens({ index: HomeScreen }, '/')
const letRowsMove = () => act(async () => jest.advanceTimersByTime(1000))

it('does not take records that could not be fetched for an empty account', async () => {
  await showHome()
  expect(await screen.findByTestId('retry')).toBeOnTheScreen()
  expect(screen.queryByTestId('home-empty')).toBeNull()
})

it('pays one date for a double tap, and undoes it from the toast', async () => {
  const id = await createExpense(RENT)
  await showHome()
  await press(`tick-${id}`)
  await press(`tick-${id}`)
  expect(waitingEdits().filter(({ kind }) => kind === 'mark')).toHaveLength(1)
  expect(screen.getByTestId('month-paid')).toHaveTextContent('$1,200.00')

  await letRowsMove()
  expect(screen.getByTestId('up-next')).toHaveTextContent(/Feb 28/)
  await press('toast-undo')
  expect(screen.getByTestId('up-next')).toHaveTextContent(/Jan 31/)
  expect(screen.queryByTestId('paid-today')).toBeNull()
})

it('says so, and leaves the bill unpaid, when the payment cannot be stored', async () => {
  const id = await createExpense(RENT)
  await showHome()
  await whileStorageIsFull(() => press(`tick-${id}`))
  expect(screen.getByTestId('toast')).toHaveTextContent(/storage|save/i)
  expect(screen.getByTestId(`tick-${id}`)).not.toBeChecked()
})

it('offers no tick for a bill that pays itself, and lists only trials that end within 7 days', async () => {
  const id = await createExpense({ ...RENT, autoPay: true })
  await createExpense({
    ...RENT,
    name: 'Music',
    startDate: '2027-01-15',
    trialEndDate: '2027-01-22',
  })
  await createExpense({
    ...RENT,
    name: 'Films',
    startDate: '2027-01-15',
    trialEndDate: '2027-01-23',
  })
  await showHome()
  expect(screen.queryByTestId(`tick-${id}`)).toBeNull()
  expect(within(screen.getByTestId('trials')).getByTestId(/^entry-/)).toHaveTextContent(
    /Music.*Ends in 7 days/,
  )
})
