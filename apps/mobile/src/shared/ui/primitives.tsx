import type {
  PressableProps as NativePressableProps,
  TextProps as NativeTextProps,
} from 'react-native'
import type { ReactNode } from 'react'

export { Pressable as BasePressable, Text as BaseText } from 'react-native'

type Described<Props> = Pick<Props, Extract<keyof Props, `aria-${string}` | 'role' | 'testID'>> & {
  className?: string
  children?: ReactNode
}

/** What the web twin draws too. */
export type TextProps = Described<NativeTextProps> &
  Pick<NativeTextProps, 'numberOfLines' | 'selectable' | 'maxFontSizeMultiplier'> & {
    style?: { top?: number; left?: number; width?: number }
  }

export type PressableProps = Described<NativePressableProps> &
  Pick<NativePressableProps, 'accessibilityState'> & {
    disabled?: boolean
    onPress?: () => unknown
    onPressIn?: () => unknown
  }
