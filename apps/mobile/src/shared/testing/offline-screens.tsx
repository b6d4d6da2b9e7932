import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { Stack } from 'expo-router'
import { renderRouter } from 'expo-router/testing-library'
import { closeStore, getStore, openStore } from '@/shared/store'
import { ToastHost } from '@/shared/ui/toast-host'
import { TODAY } from './bills'

const OWNER = {
  id: 'owner',
  email: 'owner@standin.test',
  emailVerified: true,
  mode: 'personal',
  defaultCurrency: 'USD',
  reminderHour: 9,
  timeZone: 'UTC',
  deletionRequestedAt: null,
}

export const setToday = (date: string) => jest.setSystemTime(new Date(`${date}T08:00:00Z`))

/** Gives each test of the file the real store, empty, on a phone with no network. */
export function withOfflineStore() {
  beforeEach(async () => {
    jest.useFakeTimers()
    setToday(TODAY)
    jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'))
    await AsyncStorage.clear()
    await openStore(OWNER as any, async () => {})
  })
  afterEach(async () => {
    await closeStore('everything')
  })
}

function Layout() {
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <ToastHost />
    </>
  )
}

export async function showScreens(routes: Record<string, any>, initialUrl: string) {
  setToday(TODAY)
  renderRouter({ _layout: Layout, expenses: () => null, ...routes }, { initialUrl })
  await act(async () => {})
}

export const press = (testID: string) =>
  act(async () => fireEvent.press(screen.getByTestId(testID)))

export const type = (testID: string, text: string) =>
  act(async () => fireEvent.changeText(screen.getByTestId(testID), text))

export const waitingEdits = () => getStore().waiting!.map(({ edit }) => edit)

export async function whileStorageIsFull(action: () => Promise<unknown>) {
  const setItem = jest.mocked(AsyncStorage.setItem)
  const working = setItem.getMockImplementation()
  setItem.mockRejectedValue(new Error('Disk full'))
  await action()
  setItem.mockImplementation(working)
}
