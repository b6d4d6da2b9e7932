import { useState } from 'react'
import { Image, type ImageProps } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { ResumableZoom } from 'react-native-zoom-toolkit'

/** Zooms with a pinch or a double tap. A scroll view could do that on iOS alone. */
export function ZoomablePicture(props: Pick<ImageProps, 'source' | 'alt' | 'onError'>) {
  const [{ width, height }, setRoom] = useState({ width: 0, height: 0 })
  return (
    <GestureHandlerRootView
      testID="picture"
      style={{ flex: 1, overflow: 'hidden' }}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      {width > 0 && (
        <ResumableZoom maxScale={4}>
          {/* Android would otherwise decode it at the screen's size, and a zoom would blur. */}
          <Image {...props} resizeMode="contain" resizeMethod="scale" style={{ width, height }} />
        </ResumableZoom>
      )}
    </GestureHandlerRootView>
  )
}
