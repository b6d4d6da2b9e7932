import { Redirect } from 'expo-router'
import { useUser } from '@/entities/session'
import { Tabs } from '@/shared/ui/navigators'
import { TabBar } from './tab-bar'

export function TabsLayout() {
  const { mode } = useUser()
  return (
    <Tabs
      renderBar={(props) => <TabBar mode={mode} {...props} />}
      renderScreen={(route, screen) =>
        mode === 'provider' && route === 'index' ? <Redirect href="/dashboard" /> : screen
      }
    />
  )
}
