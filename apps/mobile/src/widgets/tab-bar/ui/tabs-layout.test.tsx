import { act, fireEvent, screen } from 'expo-router/testing-library'
import { View } from 'react-native'
import { press, showScreens, withOfflineStore } from '@/shared/testing/offline-screens'
import { TabsLayout } from './tabs-layout'

withOfflineStore()

const list = () => screen.queryByTestId('list', { includeHiddenElements: true })

it('draws a tab when the finger lands on it, and shows it when the finger lifts', async () => {
  const routes = { _layout: TabsLayout, index: () => null, expenses: () => <View testID="list" /> }
  await showScreens(routes, '/')
  expect(list()).toBeNull()

  await act(async () => fireEvent(screen.getByTestId('tab-expenses'), 'pressIn'))
  expect(list()).not.toBeNull()
  expect(screen).toHavePathname('/')

  await press('tab-expenses')
  expect(screen).toHavePathname('/expenses')
})
