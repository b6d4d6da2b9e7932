import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon } from '@/shared/ui/icon'
import type { TabBarProps } from '@/shared/ui/navigators'
import { Pressable } from '@/shared/ui/pressable'
import { Box } from '@/shared/ui/primitives'
import { TABS_BY_MODE, type Mode, type Tab } from '../model/tabs'
import { TabButton } from './tab-button'

const MARGIN = 14

export function TabBar({ mode, activeRoute, ...presses }: TabBarProps & { mode: Mode }) {
  const { t } = useTranslation('common')
  const bottom = Math.max(useSafeAreaInsets().bottom, MARGIN)
  const { tabs, add } = TABS_BY_MODE[mode]
  const button = (tab: Tab) => (
    <TabButton key={tab.route} tab={tab} active={tab.route === activeRoute} {...presses} />
  )

  return (
    <Box
      role="navigation"
      className="absolute inset-x-1.5 flex-row items-center rounded-sheet border border-card bg-card p-1.5 shadow-raised dark:border-border min-[360px]:inset-x-3.5"
      style={{ bottom }}
    >
      {tabs.slice(0, 2).map(button)}
      <Pressable
        testID="tab-add"
        aria-label={t(`tabs.${add.label}`)}
        onPress={() => router.push(add.href)}
        className="-mt-7 h-[56px] w-[56px] items-center justify-center rounded-full bg-primary shadow-raised min-[360px]:mx-1"
      >
        <Icon name="add" size={30} color="on-primary" />
      </Pressable>
      {tabs.slice(2).map(button)}
    </Box>
  )
}
