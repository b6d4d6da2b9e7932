import { billFields, NOW, USER } from '@dueday/sync/testing'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, render } from '@testing-library/react-native'
import { GRANTED, system } from 'expo-notifications'
import { AppState } from 'react-native'
import { createExpense } from '@/entities/expense'
import { signOut, startSession } from '@/entities/session'
import { queryClient } from '@/shared/api'
import { scriptedSync } from '@/shared/testing/scripted-sync'
import { settle } from '@/shared/testing/settle'
import { LocalReminders } from '..'
import { REVIEW_DELAY_MS } from '../model/keep-reminders'

const listeners = new Set()

export const phone = { server: undefined, onOpen: jest.fn() }

export const App = () => <LocalReminders onOpen={phone.onOpen} />

/** Gives each test of the file an empty phone that allows notifications. */
export function withPhone() {
  beforeEach(async () => {
    jest.useFakeTimers({ now: NOW })
    Object.assign(system, { permission: GRANTED, answer: GRANTED, prompts: 0 })
    system.channels.clear()
    phone.server = scriptedSync()
    AppState.currentState = 'active'
    AppState.addEventListener = (_, listener) => {
      listeners.add(listener)
      return { remove: () => listeners.delete(listener) }
    }
    queryClient.clear()
    await AsyncStorage.clear()
  })
  afterEach(() => reviewed(signOut))
}

export function moveApp(state) {
  AppState.currentState = state
  for (const listener of new Set(listeners)) listener(state)
}

/** Runs an action, and the review of the reminders that follows it. */
export async function reviewed(action) {
  const result = await settle(action)
  await act(() => jest.advanceTimersByTimeAsync(REVIEW_DELAY_MS))
  return settle(() => result)
}

export async function signIn() {
  phone.server.send('user', USER)
  render(<App />)
  await reviewed(() => startSession({ token: 'token', user: USER }))
}

export const addRent = () => reviewed(() => createExpense(billFields({ cycle: 'quarterly' })))
