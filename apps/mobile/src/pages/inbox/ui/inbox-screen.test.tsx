import { fireEvent, render, screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { markRead, useNotifications } from '@/entities/notification'
import { useStoreStatus } from '@/shared/store'
import { ToastHost } from '@/shared/ui/toast-host'
import { InboxScreen } from './inbox-screen'

jest.mock('expo-router', () => ({ router: { push: jest.fn() } }))
jest.mock('@/entities/notification', () => ({
  useNotifications: jest.fn(),
  markRead: jest.fn(async () => {}),
}))
jest.mock('@/shared/store', () => ({
  useRecords: () => [{ id: 'kept' }],
  useStoreStatus: jest.fn(),
}))
beforeEach(() => jest.clearAllMocks())

function show(alerts, status = 'ready') {
  useNotifications.mockReturnValue(alerts)
  useStoreStatus.mockReturnValue(status)
  render(
    <>
      <InboxScreen />
      <ToastHost />
    </>,
  )
}

// A type and a wording that only a newer server knows.
function tapAlert(topic, refId) {
  show([
    {
      id: 'alert',
      type: 'new',
      message: 'new',
      params: {},
      sentAt: '2027-01-15T09:00:00Z',
      topic,
      refId,
    },
  ])
  fireEvent.press(screen.getByText('News from Dueday'))
  expect(markRead).toHaveBeenCalledWith(['alert'])
}

it.each([
  ['expense', '/expense/kept'],
  ['split', '/split/kept'],
  ['subscription', '/subscription/kept'],
  ['customer', '/customer/kept'],
  ['budget', '/budget'],
])('opens an alert about a %s at %s', (topic, route) => {
  tapAlert(topic, 'kept')
  expect(router.push).toHaveBeenCalledWith(route)
})

it.each(['expense', 'split', 'subscription'])('says that the %s is gone', (topic) => {
  tapAlert(topic, 'gone')
  expect(screen.getByTestId('toast')).toHaveTextContent(new RegExp(`That ${topic}`))
  expect(router.push).not.toHaveBeenCalled()
})

it.each([
  ['loading', 'loading'],
  ['error', 'error-state'],
])('is not drawn as empty while the store is %s', (status, testID) => {
  show([], status)
  expect(screen.getByTestId(testID)).toBeOnTheScreen()
  expect(screen.queryByTestId('inbox-empty')).toBeNull()
})
