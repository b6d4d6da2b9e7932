import { fireEvent, render, screen } from '@testing-library/react-native'
import { QueryState } from './query-state'
import { Text } from './text'

const timedOut = Object.assign(new Error('The server took too long'), { status: 0 })

function show(state) {
  const query = { data: undefined, error: null, fetchStatus: 'idle', refetch: jest.fn(), ...state }
  render(<QueryState query={query}>{(data) => <Text>{data}</Text>}</QueryState>)
  return query
}

it('spins while loading, and again during a retry', () => {
  show({ error: timedOut, fetchStatus: 'fetching' })
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen()
})

it('says why loading failed and tries again', () => {
  const query = show({ error: timedOut })
  expect(screen.getByText('The server took too long')).toBeOnTheScreen()
  fireEvent.press(screen.getByText('Try again'))
  expect(query.refetch).toHaveBeenCalledTimes(1)
})

it('does not spin for ever while offline', () => {
  show({ fetchStatus: 'paused' })
  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen()
})

it('keeps showing what it has when a refresh fails', () => {
  show({ data: 'Three plans', error: timedOut })
  expect(screen.getByText('Three plans')).toBeOnTheScreen()
})
