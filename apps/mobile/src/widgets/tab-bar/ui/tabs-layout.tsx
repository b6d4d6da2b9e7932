import { useUser } from '@/entities/session'
import { Tabs } from '@/shared/ui/navigators'
import { TabBar } from './tab-bar'

export function TabsLayout() {
  const { mode } = useUser()
  return <Tabs renderBar={(props) => <TabBar mode={mode} {...props} />} />
}
