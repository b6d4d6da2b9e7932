import { Tabs } from 'expo-router/js-tabs'
import { TabBar } from '@/widgets/tab-bar'

export default function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <TabBar
          mode="personal"
          activeRoute={state.routes[state.index]?.name}
          onSelect={navigation.navigate}
        />
      )}
    />
  )
}
