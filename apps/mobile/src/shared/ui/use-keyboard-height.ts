import { useKeyboardState } from 'react-native-keyboard-controller'

/** How much of the screen's foot the keyboard covers. Neither system shrinks the app for it. */
export const useKeyboardHeight = () =>
  useKeyboardState((state) => (state.isVisible ? state.height : 0))
