import { fireEvent, render, screen } from '@testing-library/react-native'
import { GatewayPage } from './gateway-page'

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }))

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

it('offers to load the page again after it failed', () => {
  render(<GatewayPage url={PAGE} />)
  fireEvent(screen.getByTestId('gateway-page'), 'error')
  expect(screen.queryByTestId('gateway-page')).toBeNull()
  fireEvent.press(screen.getByText('Try again'))
  expect(screen.getByTestId('gateway-page').props.source).toEqual({ uri: PAGE })
})
