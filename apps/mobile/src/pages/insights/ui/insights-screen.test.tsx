import { act, fireEvent, screen } from '@testing-library/react-native'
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

it('tells the amount of the month that is tapped', async () => {
  await createExpense({ ...RENT, cycle: 'quarterly', startDate: '2026-10-31' })
  await showScreens({ index: InsightsScreen }, '/')
  const chart = screen.getByTestId('bar-chart')
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 240 } } })
  fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: 170 } })
  expect(screen.getByTestId('month-readout')).toHaveTextContent(
    'October 2026$1,200.00$1,200.00 more than in September',
  )
})
