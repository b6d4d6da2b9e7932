// Plain elements, styled in web-elements.css. React Native for Web's versions set up gesture and layout
// hooks for each of a screen's hundreds of elements, which doubles the time to draw it.
import type { AriaAttributes } from 'react'
import type { BoxProps, PressableProps, TextProps } from './primitives'

/** The text size that the browser is set to. */
const TEXT_SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16

export function Box(props: BoxProps) {
  const {
    className = '',
    testID,
    pointerEvents,
    accessible: _accessible,
    onAccessibilityEscape: _onEscape,
    ...rest
  } = props
  return (
    <div
      data-testid={testID}
      data-pointer={pointerEvents}
      className={`box ${className}`}
      {...(rest as AriaAttributes)}
    />
  )
}

export function BaseText(props: TextProps) {
  const {
    className,
    style,
    testID,
    numberOfLines = 0,
    maxFontSizeMultiplier,
    selectable: _,
    ...rest
  } = props
  const zoom = (maxFontSizeMultiplier ?? TEXT_SCALE) / TEXT_SCALE
  const clamp = numberOfLines > 1 ? 'text-lines' : numberOfLines ? 'text-one-line' : ''
  return (
    <span
      dir="auto"
      data-testid={testID}
      aria-level={rest.role === 'heading' ? 1 : undefined}
      className={`text ${clamp} ${className}`}
      style={{
        ...style,
        zoom: zoom < 1 ? zoom : undefined,
        WebkitLineClamp: numberOfLines > 1 ? numberOfLines : undefined,
      }}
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
      className={`box pressable ${className}`}
      onPointerDown={() => onPressIn?.()}
      onClick={() => onPress?.()}
      {...(rest as AriaAttributes)}
    />
  )
}
