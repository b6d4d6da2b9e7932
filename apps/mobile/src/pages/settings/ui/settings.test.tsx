import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { signOut } from '@/entities/session'
import { useReminderPermission } from '@/features/local-reminders'
import { AccountSettings } from './account-settings'
import { ReminderSettings } from './reminder-settings'

jest.mock('@/features/local-reminders', () => ({ useReminderPermission: jest.fn() }))
jest.mock('@/entities/session', () => ({
  useUser: () => ({ reminderHour: 9, timeZone: 'UTC', emailVerified: true, hasPassword: true }),
  useUnsyncedCount: () => 2,
  signOut: jest.fn(),
}))

function showReminders(status) {
  const permission = { status, request: jest.fn(), openSettings: jest.fn() }
  useReminderPermission.mockReturnValue(permission)
  render(<ReminderSettings />)
  return permission
}

it.each([
  ['undetermined', 'Turn on notifications', 'request'],
  ['denied', 'Open system settings', 'openSettings'],
])('prompts while notifications are %s', (status, label, action) => {
  const permission = showReminders(status)
  fireEvent.press(screen.getByText(label))
  expect(permission[action]).toHaveBeenCalledTimes(1)
})

it('does not prompt once notifications are allowed', () => {
  showReminders('granted')
  expect(screen.queryByText('Notifications are off')).toBeNull()
})

it('warns of unsynced changes before signing out', async () => {
  render(<AccountSettings />)
  fireEvent.press(screen.getByTestId('sign-out'))
  expect(screen.getByText(/2 changes have not reached the server/)).toBeOnTheScreen()
  expect(signOut).not.toHaveBeenCalled()
  await act(async () => fireEvent.press(screen.getByTestId('confirm')))
  expect(signOut).toHaveBeenCalledTimes(1)
})
