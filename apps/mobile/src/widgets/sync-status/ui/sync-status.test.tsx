import { billFields, NOW, USER } from '@dueday/sync/testing'
import NetInfo from '@react-native-community/netinfo'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { fireEvent, render, screen } from '@testing-library/react-native'
import { createExpense } from '@/entities/expense'
import { signOut, startSession } from '@/entities/session'
import { syncNow } from '@/shared/store'
import { scriptedSync } from '@/shared/testing/scripted-sync'
import { settle } from '@/shared/testing/settle'
import { SyncStatus } from '..'

jest.mock('expo-secure-store', () => require('@/shared/testing/fake-secure-store'))

let server

const addBill = () => settle(() => createExpense(billFields()))
const press = (name) => settle(() => fireEvent.press(screen.getByRole('button', { name })))

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW })
  server = scriptedSync()
  await AsyncStorage.clear()
  render(<SyncStatus />)
  await settle(() => startSession({ token: 'token', user: USER }))
})
afterEach(() => settle(signOut))

test('the banner counts waiting edits, and goes when the network returns', async () => {
  const report = (isConnected) =>
    settle(() => NetInfo.addEventListener.mock.lastCall[0]({ isConnected }))
  await addBill()
  await addBill()
  await report(false)
  expect(screen.getByText("You're offline")).toBeOnTheScreen()
  expect(screen.getByText('2 edits waiting')).toBeOnTheScreen()

  server.acceptsEdits = true
  await report(true)

  expect(screen.queryByTestId('sync-status')).toBeNull()
})

test.each([
  [502, "You're offline"],
  [500, 'Can’t sync right now'],
])('an answer of %i shows as “%s” until a retry works', async (status, text) => {
  server.failure = [status, 'Trouble']
  await settle(syncNow)
  expect(screen.getByText(text)).toBeOnTheScreen()

  server.failure = undefined
  await press('Retry')

  expect(screen.queryByTestId('sync-status')).toBeNull()
})

test('a refused edit is shown with its reason until it is discarded', async () => {
  server.acceptsEdits = true
  server.refuse = { code: 'too_many_expenses', message: 'There are too many bills.' }
  await addBill()

  await press('Review')
  expect(screen.getByText('Adding “Rent”')).toBeOnTheScreen()
  expect(screen.getByText('There are too many bills.')).toBeOnTheScreen()
  await press('Discard')

  expect(screen.queryByTestId('sync-status')).toBeNull()
})
