import type { JSXElementConstructor, ReactNode } from 'react'
import {
  Pressable,
  Text,
  View,
  type PressableProps as NativePressableProps,
  type TextProps as NativeTextProps,
  type ViewProps,
} from 'react-native'

// Each type names what the web twin takes too.
type Described<Props> = Pick<Props, Extract<keyof Props, `aria-${string}` | 'role' | 'testID'>> & {
  className?: string
  children?: ReactNode
}

type Length = 'bottom' | 'left' | 'width' | 'height' | 'paddingTop' | 'paddingBottom'

export type BoxProps = Described<ViewProps> &
  Pick<ViewProps, 'accessible' | 'onAccessibilityEscape'> & {
    pointerEvents?: 'none' | 'box-none'
    style?: { [Name in Length]?: number | `${number}%` } & { backgroundColor?: string }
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

export const Box: JSXElementConstructor<BoxProps> = View
export const BaseText: JSXElementConstructor<TextProps> = Text
export const BasePressable: JSXElementConstructor<PressableProps> = Pressable
