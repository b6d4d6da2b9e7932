import { useState, type ReactNode } from 'react'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ROOM_UNDER_FIELD } from './field-room'
import type { ScrollProps } from './scroll'
import { usePullToRefresh } from './use-pull-to-refresh'

export type FormScrollProps = Pick<ScrollProps, 'onRefresh' | 'children'> & {
  footer?: ReactNode
}

/** Keeps the focused field, and the footer, above the keyboard. */
export function FormScroll({ footer, onRefresh, ...props }: FormScrollProps) {
  const [footerHeight, setFooterHeight] = useState(0)
  const { bottom } = useSafeAreaInsets()
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + ROOM_UNDER_FIELD}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={{ flexGrow: 1 }}
        refreshControl={usePullToRefresh(onRefresh)}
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
