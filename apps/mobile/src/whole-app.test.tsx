// Starts the real routes on a phone that holds a released version's store, with no network. Only
// here do screens meet React Native's own rules, such as that text must stand inside a Text.
import AsyncStorage from '@react-native-async-storage/async-storage'

import { system } from 'expo-notifications'
import { router } from 'expo-router'
import { act, renderRouter, screen } from 'expo-router/testing-library'
import { setItemAsync } from 'expo-secure-store'
import { restoreSession, signOut } from '@/entities/session'
import { setSessionState } from '@/entities/session/model/session-state'
import { getStore } from '@/shared/store'
import { settle } from '@/shared/testing/settle'
import { keychain, storage, writtenAt } from '../../../packages/sync/fixtures/0.1.0-whole.json'

jest.mock('expo-notifications', () =>
  require('@/features/local-reminders/testing/fake-notifications'),
)
jest.mock('expo-secure-store', () => require('@/shared/testing/fake-secure-store'))
jest.mock('@shopify/react-native-skia', () => ({ Canvas: 'Canvas', Group: 'Group', Path: 'Path' }))
jest.mock('react-native-pdf', () => 'Pdf')
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }))
jest.mock('react-native-zoom-toolkit', () => ({ ResumableZoom: 'ResumableZoom' }))

// On a cold cache these tests compile the whole app.
jest.setTimeout(600_000)

const idsOf = (kind) => [...getStore().records[kind].keys()]

async function start() {
  renderRouter('./src/app')
  jest.setSystemTime(new Date(writtenAt))
  await settle()
}

/** What React Native would throw on: a string or a number whose parent draws no text. */
const bareTexts = () =>
  screen.root
    .findAll(({ type }) => typeof type === 'string' && !/Text/.test(type))
    .flatMap(function textsIn({ children }) {
      return children.flatMap((child) => {
        if (typeof child === 'string') return child
        return typeof child.type === 'string' ? [] : textsIn(child)
      })
    })

beforeEach(async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'))
  await AsyncStorage.multiSet(Object.entries(storage))
  for (const [key, value] of Object.entries(keychain)) await setItemAsync(key, value)
})
afterEach(async () => {
  await settle(signOut)
  act(() => setSessionState({ status: 'loading' }))
})

it.each(['before', 'after'])(
  'opens the record of a notification that started it, with the account read %s the first frame',
  async (when) => {
    if (when === 'before') await restoreSession()
    const data = { alert: { topic: 'budget', refId: 'any' } }
    system.tapped = { notification: { request: { content: { data } } } }
    await start()
    expect(screen).toHavePathname('/budget')

    await settle(() => router.back())
    expect(screen).toHavePathname('/')
  },
)

it('opens every screen of the stored account', async () => {
  await start()
  const [expense] = idsOf('expense')
  const routes = [
    '/',
    '/expenses',
    '/insights',
    '/settings',
    '/budget',
    '/inbox',
    '/splits',
    '/subscriptions',
    '/business',
    '/dashboard',
    '/plans',
    '/customers',
    '/plan/new',
    '/expense/new',
    `/expense/${expense}/edit`,
    `/expense/${expense}/split`,
    ...['expense', 'split', 'subscription'].flatMap((kind) =>
      idsOf(kind).map((id) => `/${kind}/${id}`),
    ),
  ]
  for (const route of routes) {
    await settle(() => router.replace(route))
    expect({
      route,
      titled: screen.queryAllByRole('heading').length > 0,
      crashed: screen.queryAllByTestId('crash-screen').length > 0,
      bare: bareTexts(),
    }).toEqual({ route, titled: true, crashed: false, bare: [] })
  }
})
