import { act, fireEvent, screen } from '@testing-library/react-native'
import { File } from 'expo-file-system'
import { authorize } from '@/shared/api'
import { press, showScreens } from '@/shared/testing/offline-screens'
import { settle } from '@/shared/testing/settle'
import { AttachmentScreen } from './attachment-screen'

jest.mock('react-native-pdf', () => 'Pdf')
jest.mock('react-native-zoom-toolkit', () => ({ ResumableZoom: 'ResumableZoom' }))

let isFileReachable

async function open(id, name, mime) {
  jest.useFakeTimers()
  authorize({ token: 'token', onRefused() {} })
  global.fetch = async ({ url, headers }) => {
    if (headers.get('Authorization') !== 'Bearer token') return new Response('', { status: 401 })
    if (!url.endsWith('/file')) return Response.json({ id, name, mime })
    if (!isFileReachable) throw new TypeError('Network request failed')
    return new Response('the bytes')
  }
  await showScreens({ 'attachment/[id]': AttachmentScreen }, `/attachment/${id}`)
  await settle()
}

beforeEach(() => (isFileReachable = true))

it('shows a PDF from a copy on the phone, which goes when the screen does', async () => {
  await open('lease', 'Lease.pdf', 'application/pdf')
  const copy = new File(screen.UNSAFE_getByType('Pdf').props.source.uri)
  expect(await copy.text()).toBe('the bytes')

  screen.unmount()
  expect(copy.exists).toBe(false)
})

it('says so when a PDF cannot be read', async () => {
  await open('locked', 'Locked.pdf', 'application/pdf')
  act(() => screen.UNSAFE_getByType('Pdf').props.onError(new Error('Password required')))
  expect(screen.getByText(/damaged or locked/)).toBeOnTheScreen()
})

it('offers a failed download again, and lets a picture be zoomed', async () => {
  isFileReachable = false
  await open('bill', 'Bill.jpg', 'image/jpeg')
  isFileReachable = true
  await settle(() => press('retry'))

  const layout = { width: 390, height: 700 }
  fireEvent(screen.getByTestId('picture'), 'layout', { nativeEvent: { layout } })
  const picture = screen.UNSAFE_getByType('ResumableZoom').findByProps({ alt: 'Bill.jpg' })
  expect(picture.props).toMatchObject({
    style: layout,
    source: { uri: expect.stringMatching(/^file:.*bill\.jpeg$/) },
  })
})
