import { useState, type ReactNode } from 'react'
import type { ScrollViewProps } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ROOM_UNDER_FIELD } from './field-room'

export type FormScrollProps = Pick<ScrollViewProps, 'refreshControl' | 'children'> & {
  footer?: ReactNode
}

/** Keeps the focused field, and the footer, above the keyboard. */
export function FormScroll({ footer, ...props }: FormScrollProps) {
  const [footerHeight, setFooterHeight] = useState(0)
  const { bottom } = useSafeAreaInsets()
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + ROOM_UNDER_FIELD}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={{ flexGrow: 1 }}
        {...props}
      />
      <KeyboardStickyView
        offset={{ opened: bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </>
  )
}
