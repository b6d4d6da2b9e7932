import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { cn } from '@/shared/lib/cn'
import { Icon } from '@/shared/ui/icon'
import type { TabBarProps } from '@/shared/ui/navigators'
import { Pressable } from '@/shared/ui/pressable'
import { Text } from '@/shared/ui/text'
import type { Tab } from '../model/tabs'

type Props = Pick<TabBarProps, 'onPrepare' | 'onSelect'> & { tab: Tab; active: boolean }

export const TabButton = memo(function TabButton({ tab, active, onPrepare, onSelect }: Props) {
  const { t } = useTranslation('common')
  return (
    <Pressable
      testID={`tab-${tab.label}`}
      aria-current={active ? 'page' : undefined}
      accessibilityState={{ selected: active }}
      onPressIn={() => onPrepare(tab.route)}
      onPress={() => onSelect(tab.route)}
      className={cn(
        'h-13 flex-1 items-center justify-center gap-0.5 rounded-[22px]',
        active && 'bg-tint',
      )}
    >
      <Icon name={active ? tab.icon : `${tab.icon}-outline`} color={active ? 'on-tint' : 'muted'} />
      <Text
        variant="caption"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        className={cn('tracking-tight', active && 'font-medium text-on-tint')}
      >
        {t(`tabs.${tab.label}`)}
      </Text>
    </Pressable>
  )
})
