import { Redirect, useIsFocused } from 'expo-router'
import { Tabs } from 'expo-router/js-tabs'
import type { ReactNode } from 'react'
import { Platform, View } from 'react-native'
import { useUser } from '@/entities/session'
import { TabBar } from './tab-bar'

export function TabsLayout() {
  const { mode } = useUser()
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) =>
        mode === 'provider' && route.name === 'index' ? (
          <Redirect href="/dashboard" />
        ) : (
          <Scene>{children}</Scene>
        )
      }
      tabBar={({ state, navigation }) => (
        <TabBar
          mode={mode}
          activeRoute={state.routes[state.index]?.name}
          onSelect={navigation.navigate}
        />
      )}
    />
  )
}

/** A browser would leave the other tabs behind this one, within the keyboard's reach. */
function Scene({ children }: { children: ReactNode }) {
  const isHidden = !useIsFocused() && Platform.OS === 'web'
  return <View className={isHidden ? 'hidden' : 'flex-1'}>{children}</View>
}
