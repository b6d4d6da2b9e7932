import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Modal } from 'react-native'
import { showToast } from '@/shared/lib/toasts'
import { ConfirmSheet } from './confirm-sheet'
import { Sheet } from './sheet'
import { Text } from './text'
import { ToastHost } from './toast-host'

const app = (open, onClose = () => {}) => (
  <>
    <ToastHost />
    <Sheet open={open} onClose={onClose} title="Choose">
      <Text>Inside</Text>
    </Sheet>
  </>
)

it('mounts its content only while open', () => {
  render(app(false))
  expect(screen.queryByText('Inside')).toBeNull()
  screen.rerender(app(true))
  expect(screen.getByText('Inside')).toBeOnTheScreen()
})

it("closes on Android's back button", () => {
  const onClose = jest.fn()
  render(app(true, onClose))
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose')
  expect(onClose).toHaveBeenCalledTimes(1)
})

it('shows a toast once, above the sheet, and keeps it when the sheet closes', () => {
  const onUndo = jest.fn()
  render(app(false))
  screen.rerender(app(true))
  act(() => showToast('Rent paid', { onUndo }))
  expect(screen.getAllByText('Rent paid')).toHaveLength(1)
  expect(screen.UNSAFE_getByType(Modal).findAllByProps({ testID: 'toast' })).not.toEqual([])

  screen.rerender(app(false))
  fireEvent.press(screen.getByText('Undo'))
  expect(onUndo).toHaveBeenCalledTimes(1)
  expect(screen.queryByText('Rent paid')).toBeNull()
})

it('stays open and says why when a confirmed action fails, then closes on success', async () => {
  const onClose = jest.fn()
  const onConfirm = jest
    .fn()
    .mockRejectedValueOnce(Object.assign(new Error('Too soon'), { status: 409 }))
  render(
    <ConfirmSheet open title="Sure?" message="" confirmLabel="Yes" {...{ onClose, onConfirm }} />,
  )

  await act(async () => fireEvent.press(screen.getByText('Yes')))
  expect(screen.getByText('Too soon')).toBeOnTheScreen()
  expect(onClose).not.toHaveBeenCalled()

  await act(async () => fireEvent.press(screen.getByText('Yes')))
  expect(onClose).toHaveBeenCalledTimes(1)
})
