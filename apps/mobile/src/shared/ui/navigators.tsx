import { Stack as NativeStack } from 'expo-router'
import { Tabs as NativeTabs } from 'expo-router/js-tabs'
import type { ReactNode } from 'react'

const NO_HEADER = { headerShown: false }

export type TabBarProps = {
  activeRoute: string | undefined
  /** Starts to draw a tab out of sight. */
  onPrepare: (route: string) => void
  onSelect: (route: string) => void
}

export type TabsProps = { renderBar: (props: TabBarProps) => ReactNode }

export function Stack() {
  return <NativeStack screenOptions={NO_HEADER} />
}

export function Tabs({ renderBar }: TabsProps) {
  return (
    <NativeTabs
      backBehavior="history"
      screenOptions={NO_HEADER}
      tabBar={({ state, navigation }) =>
        renderBar({
          activeRoute: state.routes[state.index]?.name,
          onPrepare: navigation.preload,
          onSelect: navigation.navigate,
        })
      }
    />
  )
}
