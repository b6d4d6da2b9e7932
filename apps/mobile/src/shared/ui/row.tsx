import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useIsCramped } from '@/shared/lib/use-is-cramped'
import { Icon } from './icon'
import { Pressable } from './pressable'
import { Text } from './text'

type Props = {
  title: string
  /** A string is drawn as the muted line. */
  subtitle?: ReactNode
  /** Decoration, left out where large text needs its room. */
  leading?: ReactNode
  /** A string is drawn as a semibold amount. */
  value?: ReactNode
  /** A control of its own, outside the row's pressable area. */
  action?: ReactNode
  chevron?: boolean
  disabled?: boolean
  onPress?: () => void
  testID?: string
}

const BODY = 'min-h-15 flex-1 flex-row items-center gap-3 py-2.5'
/** A longer amount would squeeze the title, and goes under it. */
const LONGEST_BESIDE = 12

export function Row({ title, subtitle, leading, value, action, chevron, ...props }: Props) {
  const Body = props.onPress ? Pressable : View
  const isCramped = useIsCramped()
  const isText = typeof value === 'string'
  const isStacked = isCramped || (isText && value.length > LONGEST_BESIDE)
  const shown = value && (isText ? <Text variant="strong">{value}</Text> : value)
  return (
    <View className="flex-row items-center gap-2">
      <Body className={BODY} {...props}>
        {!isCramped && leading}
        <View className="flex-1">
          <Text numberOfLines={isCramped ? 3 : 2} className="font-medium">
            {title}
          </Text>
          {typeof subtitle === 'string' ? <Text variant="muted">{subtitle}</Text> : subtitle}
          {shown && isStacked ? (
            <View className="flex-row flex-wrap items-baseline gap-x-2">{shown}</View>
          ) : null}
        </View>
        {shown && !isStacked ? <View className="max-w-[50%] items-end">{shown}</View> : null}
        {chevron && <Icon name="chevron-forward" size={18} color="muted" />}
      </Body>
      {action}
    </View>
  )
}
