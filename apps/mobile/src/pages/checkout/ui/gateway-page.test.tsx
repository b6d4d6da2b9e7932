import { fireEvent, render, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { GatewayPage } from './gateway-page'

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }))
jest.mock('@/shared/ui/use-keyboard-height', () => ({ useKeyboardHeight: () => 300 }))

const PAGE = 'https://pay.standin.test/checkout/secret'

it.each([
  ['https://pay.standin.test/done', true],
  ['https://pay.standin.test.other.test/', false],
  ['https://pay.standin.test@other.test/', false],
  ['http://pay.standin.test/done', false],
  ['tel:5550100', false],
])('keeps to the gateway’s origin: %s', (url, allowed) => {
  render(<GatewayPage url={PAGE} />)
  const { onShouldStartLoadWithRequest } = screen.getByTestId('gateway-page').props
  expect(onShouldStartLoadWithRequest({ url })).toBe(allowed)
})

it('lets the page load a frame from elsewhere', () => {
  render(<GatewayPage url={PAGE} />)
  const { onShouldStartLoadWithRequest } = screen.getByTestId('gateway-page').props
  expect(onShouldStartLoadWithRequest({ url: 'https://bank.test/', isTopFrame: false })).toBe(true)
})

it('ends above the keyboard on Android, where nothing else would move the card’s fields', () => {
  render(<GatewayPage url={PAGE} />)
  expect(screen.getByTestId('gateway-page').props.containerStyle).toEqual({
    marginBottom: Platform.OS === 'android' ? 300 : 0,
  })
})

it.each(['error', 'contentProcessDidTerminate', 'renderProcessGone'])(
  'offers to load the page again after %s',
  (event) => {
    render(<GatewayPage url={PAGE} />)
    fireEvent(screen.getByTestId('gateway-page'), event)
    expect(screen.queryByTestId('gateway-page')).toBeNull()
    fireEvent.press(screen.getByText('Try again'))
    expect(screen.getByTestId('gateway-page').props.source).toEqual({ uri: PAGE })
  },
)
