import { act, render, screen } from '@testing-library/react-native'
import { Dimensions, View } from 'react-native'
import { Row } from './row'

const setTextSize = (fontScale) =>
  act(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } }))

test('a row gives up its icon, and keeps its amount, when the text is made large', () => {
  setTextSize(1)
  render(<Row title="Rent" value="$1,950.00" leading={<View testID="icon" />} />)
  expect(screen.queryByTestId('icon')).not.toBeNull()

  setTextSize(2)
  expect(screen.queryByTestId('icon')).toBeNull()
  expect(screen.getAllByText('$1,950.00')).toHaveLength(1)
})
