import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet'
import { useRef, type ReactNode } from 'react'
import { Pressable, StyleSheet, useWindowDimensions } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useColors } from '@/shared/lib/use-colors'
import { useKeyboardHeight } from './use-keyboard-height'

// Clears the tallest status bar and the handle.
const ROOM_ABOVE = 96

export type SheetPanelProps = { onClose: () => void; children: ReactNode }

/** Slides up, grows with its content, stays above the keyboard and is dragged by its handle. */
export function SheetPanel({ onClose, children }: SheetPanelProps) {
  const colors = useColors()
  const insets = useSafeAreaInsets()
  const sheet = useRef<BottomSheet>(null)
  const keyboardHeight = useKeyboardHeight()
  const maxHeight = useWindowDimensions().height - ROOM_ABOVE

  function handleDragAway() {
    onClose()
    // A sheet that is busy ignores `onClose`, and must not be left open but out of sight.
    requestAnimationFrame(() => sheet.current?.expand())
  }

  // A modal is a window of its own on Android, so gestures need a root inside it.
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.scrim }}>
      <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={onClose} />
      <BottomSheet
        ref={sheet}
        accessible={false}
        enablePanDownToClose
        enableContentPanningGesture={false}
        animationConfigs={{ duration: 200 }}
        backgroundStyle={{ backgroundColor: colors.card, borderRadius: 28 }}
        handleIndicatorStyle={{ backgroundColor: colors.border }}
        onClose={handleDragAway}
      >
        <BottomSheetView
          style={{ maxHeight, paddingBottom: Math.max(insets.bottom, keyboardHeight) }}
        >
          {children}
        </BottomSheetView>
      </BottomSheet>
    </GestureHandlerRootView>
  )
}
