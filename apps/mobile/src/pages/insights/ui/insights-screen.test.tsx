import { act, screen } from '@testing-library/react-native'
import { createExpense } from '@/entities/expense'
import { RENT } from '@/shared/testing/bills'
import { showScreens, withOfflineStore } from '@/shared/testing/offline-screens'
import { InsightsScreen } from './insights-screen'

jest.mock('@shopify/react-native-skia', () => ({ Canvas: 'Canvas', Group: 'Group', Path: 'Path' }))

withOfflineStore()

it('draws a slice for each category with no network, and follows a new bill', async () => {
  await createExpense(RENT)
  await showScreens({ index: InsightsScreen }, '/')
  await act(() => createExpense({ ...RENT, amountMinor: 1000, category: 'media' }))
  expect(screen.getByTestId('monthly-cost')).toHaveTextContent('$1,210.00')
  expect(screen.getByTestId('pie-chart').findAllByType('Path')).toHaveLength(2)
  expect(screen.getByLabelText(/highest is January 2027, at \$1,210\.00/)).toBeOnTheScreen()
})
