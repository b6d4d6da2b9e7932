import { billFields, idOf, NOW, USER } from '@dueday/sync/testing'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { renderHook } from '@testing-library/react-native'
import * as SecureStore from 'expo-secure-store'
import { deviceTimeZone } from '@/shared/config/device'
import { queueEdit, syncNow, useRecords } from '@/shared/store'
import { scriptedSync } from '@/shared/testing/scripted-sync'
import { settle } from '@/shared/testing/settle'
import { signOut, startSession, useSession, useUnsyncedCount } from '..'

jest.mock('expo-secure-store', () => require('@/shared/testing/fake-secure-store'))
jest.mock('@/shared/config/device', () => ({ LOCALE: 'en-US', deviceTimeZone: jest.fn() }))

let server
let app

const signIn = (user) => settle(() => startSession({ token: `token of ${user.id}`, user }))
const addBill = () => queueEdit({ kind: 'create', expenseId: idOf(1), fields: billFields() })

async function refuseToken(code) {
  server.failure = [401, { code, message: 'Sign in again.' }]
  await settle(syncNow)
  server.failure = undefined
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW })
  deviceTimeZone.mockReturnValue('Europe/Berlin')
  server = scriptedSync()
  await AsyncStorage.clear()
  app = renderHook(() => ({
    ...useSession(),
    bills: useRecords('expense').map(({ name }) => name),
    waiting: useUnsyncedCount(),
  })).result
  await signIn(USER)
})
afterEach(() => settle(signOut))

test('a 401 clears the token and keeps the edits for that user alone', async () => {
  await settle(addBill)
  await refuseToken('unauthorized')
  expect(app.current).toMatchObject({ status: 'signed-out', endedBy: 'expired', bills: [] })
  expect(SecureStore.values.size).toBe(0)

  server.requests.length = 0
  await signIn({ ...USER, id: idOf(2) })
  expect(app.current).toMatchObject({ status: 'signed-in', bills: [], waiting: 0 })
  expect(server.requests.map(({ body }) => body.edits)).toEqual([[]])

  await signIn(USER)
  expect(app.current).toMatchObject({ bills: ['Rent'], waiting: 1 })
  expect(server.requests.at(-1)).toMatchObject({
    authorization: `Bearer token of ${USER.id}`,
    body: { edits: [{ kind: 'create' }] },
  })
})

test('a deleted account leaves nothing on the phone', async () => {
  await settle(addBill)
  await refuseToken('account_deleted')

  expect(app.current).toMatchObject({ status: 'signed-out', endedBy: 'deleted' })
  expect(await AsyncStorage.getAllKeys()).toEqual([])
})

test('the time zone is sent only when this device’s own changes', async () => {
  const patches = () => server.requests.filter(({ path }) => path === '/me').map(({ body }) => body)
  await settle(syncNow)
  expect(patches()).toEqual([])

  deviceTimeZone.mockReturnValue('Asia/Tokyo')
  await settle(syncNow)
  await settle(syncNow)

  expect(patches()).toEqual([{ timeZone: 'Asia/Tokyo' }])
})
