import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { ScrollView, TextInput } from 'react-native'
import { showToast } from '@/shared/lib/toasts'
import { SheetScroll } from './sheet-scroll'
import { ToastHost } from './toast-host'

const KEYBOARD = 300

jest.mock('./use-keyboard-height', () => ({ useKeyboardHeight: () => 300 }))

it('draws a toast above the keyboard', () => {
  render(<ToastHost />)
  act(() => showToast('Not saved'))
  const placed = screen.root.props.style
  expect(placed.bottom).toBeGreaterThan(KEYBOARD)
})

it.each([
  ['that is in view already', { y: 20, height: 48 }, 0],
  ['low in the sheet, with its error line', { y: 220, height: 48 }, 116],
  ['taller than the room, from its top', { y: 100, height: 400 }, 100],
])('a sheet that the keyboard shortens shows a field %s', (_, { y, height }, scrolled) => {
  const field = { measureLayout: (_within, report) => report(0, y, 300, height) }
  TextInput.State = { currentlyFocusedInput: () => field }
  render(<SheetScroll>{null}</SheetScroll>)
  const scroll = screen.UNSAFE_getByType(ScrollView)

  fireEvent(scroll, 'layout', { nativeEvent: { layout: { height: 200 } } })

  expect(scroll.instance.scrollTo).toHaveBeenLastCalledWith({ y: scrolled })
})
