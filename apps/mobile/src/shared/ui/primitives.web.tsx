// Plain elements, styled in web-elements.css. React Native for Web's versions set up gesture and layout
// hooks for each of a screen's hundreds of texts and buttons, which doubles the time to draw it.
import type { AriaAttributes } from 'react'
import type { PressableProps, TextProps } from './primitives'

export function BaseText(props: TextProps) {
  const {
    className,
    style,
    testID,
    numberOfLines,
    selectable: _,
    maxFontSizeMultiplier: __,
    ...rest
  } = props
  const clamp = numberOfLines === 1 ? 'text-one-line' : numberOfLines ? 'text-lines' : ''
  return (
    <span
      dir="auto"
      data-testid={testID}
      aria-level={rest.role === 'heading' ? 1 : undefined}
      className={`text ${clamp} ${className}`}
      style={clamp === 'text-lines' ? { ...style, WebkitLineClamp: numberOfLines } : style}
      {...(rest as AriaAttributes)}
    />
  )
}

export function BasePressable(props: PressableProps) {
  const { className, testID, onPress, onPressIn, accessibilityState: _, ...rest } = props
  return (
    <button
      type="button"
      data-testid={testID}
      className={`pressable ${className}`}
      onPointerDown={() => onPressIn?.()}
      onClick={() => onPress?.()}
      {...(rest as AriaAttributes)}
    />
  )
}
