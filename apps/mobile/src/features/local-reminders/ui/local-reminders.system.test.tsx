// What the phone's system does around the app: prompts, switches, stops and the background.
import { bill, billFields } from '@dueday/sync/testing'
import { act, renderHook } from '@testing-library/react-native'
import { AndroidImportance, GRANTED, system } from 'expo-notifications'
import { createExpense } from '@/entities/expense'
import { closeStore, getStore, openStore } from '@/shared/store'
import { useReminderPermission } from '..'
import { setPending } from '../api/notifications'
import { readPermission } from '../api/permission'
import { addRent, moveApp, phone, reviewed, signIn, withPhone } from '../testing/phone'

jest.mock('expo-notifications', () => require('../testing/fake-notifications'))
jest.mock('expo-secure-store', () => require('@/shared/testing/fake-secure-store'))

const UNASKED = { status: 'denied', granted: false, canAskAgain: true }

const restart = () =>
  reviewed(async () => {
    const { user } = getStore()
    await closeStore('nothing')
    await openStore(user, async () => {})
  })

withPhone()

test('the permission is asked for with the first bill, and not before', async () => {
  system.permission = UNASKED
  await signIn()
  expect(system.prompts).toBe(0)
  await addRent()
  expect([system.prompts, system.pending.size]).toEqual([1, 5])
})

test('a new phone asks once a sync brings bills, and after a no only when told to', async () => {
  Object.assign(system, { permission: UNASKED, answer: UNASKED })
  phone.server.send('expense', bill(1, { cycle: 'quarterly' }))
  await signIn()
  await restart()
  expect([system.prompts, system.pending.size]).toEqual([1, 0])

  system.answer = GRANTED
  await reviewed(renderHook(useReminderPermission).result.current.request)
  expect([system.prompts, system.pending.size]).toEqual([2, 5])
})

test('switching the app’s notifications or their channel off counts as denied', async () => {
  system.permission = { ...GRANTED, status: 'denied' }
  expect(await readPermission()).toBe('denied')

  system.permission = GRANTED
  system.channels.set('reminders', { importance: AndroidImportance.NONE })
  expect(await readPermission()).toBe('denied')
})

test.each([
  ['start', restart],
  ['return to the app', () => reviewed(() => moveApp('active'))],
])('alarms that the system dropped but still lists are set again at a %s', async (_, comeBack) => {
  await signIn()
  await addRent()
  system.armed.clear()
  await comeBack()
  expect(system.armed.size).toBe(5)
})

test('an edit leaves the other bills’ alarms alone', async () => {
  await signIn()
  await addRent()
  system.armed.clear()
  await reviewed(() => createExpense(billFields({ cycle: 'yearly', startDate: '2027-06-15' })))
  expect(system.armed.size).toBe(1)
})

test('a bill saved just before the app is left is scheduled without a timer', async () => {
  await signIn()
  await act(async () => {
    await createExpense(billFields({ cycle: 'quarterly' }))
    moveApp('background')
    await jest.advanceTimersByTimeAsync(0)
  })
  expect(system.pending.size).toBe(5)
})

test('a moment that is past or very near holds up no other, and none rings twice', async () => {
  const content = { title: 'Rent', body: 'Due', data: {} }
  const wanted = [-500, 500, 60_000].map((ms) => ({
    id: `${ms}`,
    ringsAt: Date.now() + ms,
    content,
  }))
  await setPending(wanted, { untouchedIds: [], renew: false })
  const delays = [...system.pending.values()].map(({ trigger }) => trigger.date - Date.now())
  expect(delays).toEqual([2000, 60_000])
})
