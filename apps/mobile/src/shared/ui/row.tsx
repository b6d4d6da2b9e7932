import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Icon } from './icon'
import { Pressable } from './pressable'
import { Text } from './text'

type Props = {
  title: string
  /** A string is drawn as the muted line. */
  subtitle?: ReactNode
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

export function Row({ title, subtitle, leading, value, action, chevron, ...props }: Props) {
  const Body = props.onPress ? Pressable : View
  return (
    <View className="flex-row items-center gap-2">
      <Body className={BODY} {...props}>
        {leading}
        <View className="flex-1">
          <Text numberOfLines={2} className="font-medium">
            {title}
          </Text>
          {typeof subtitle === 'string' ? <Text variant="muted">{subtitle}</Text> : subtitle}
        </View>
        {value ? (
          <View className="max-w-[50%] items-end">
            {typeof value === 'string' ? (
              <Text variant="strong" className="text-right">
                {value}
              </Text>
            ) : (
              value
            )}
          </View>
        ) : null}
        {chevron && <Icon name="chevron-forward" size={18} color="muted" />}
      </Body>
      {action}
    </View>
  )
}
