import { useRef, type ReactNode } from 'react'
import { ScrollView, TextInput, View, type LayoutChangeEvent } from 'react-native'
import { ROOM_UNDER_FIELD } from './field-room'
import { useKeyboardHeight } from './use-keyboard-height'

/** A sheet's content. When the keyboard leaves it less room, it scrolls to the field in use. */
export function SheetScroll({ children }: { children: ReactNode }) {
  const scroll = useRef<ScrollView>(null)
  const content = useRef<View>(null)
  const isTyping = useKeyboardHeight() > 0

  function handleResize({ nativeEvent }: LayoutChangeEvent) {
    const room = nativeEvent.layout.height
    if (!isTyping || !content.current) return
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, y, _w, height) =>
      scroll.current?.scrollTo({
        y: Math.max(Math.min(y, y + height + ROOM_UNDER_FIELD - room), 0),
      }),
    )
  }

  return (
    <ScrollView
      ref={scroll}
      className="shrink grow-0"
      keyboardShouldPersistTaps="handled"
      onLayout={handleResize}
    >
      <View ref={content} collapsable={false} className="gap-4 px-5 pb-5">
        {children}
      </View>
    </ScrollView>
  )
}
