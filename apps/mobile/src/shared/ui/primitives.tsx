import type {
  PressableProps as NativePressableProps,
  TextProps as NativeTextProps,
  ViewProps,
} from 'react-native'
import type { ReactNode } from 'react'

export { Pressable as BasePressable, Text as BaseText, View as Box } from 'react-native'

// Each type names what the web twin takes too.
type Described<Props> = Pick<Props, Extract<keyof Props, `aria-${string}` | 'role' | 'testID'>> & {
  className?: string
  children?: ReactNode
}

export type BoxProps = Described<ViewProps> & {
  style?: { width?: number; height?: number; backgroundColor?: string }
}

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
