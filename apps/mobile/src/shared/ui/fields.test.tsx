import { fireEvent, render, screen } from '@testing-library/react-native'
import { CurrencyField } from './currency-field'
import { MoneyField } from './money-field'

it.each([
  ['1,5', 'USD', '$1.50'],
  ['5.000,00', 'USD', '$5,000.00'],
  ['1500', 'JPY', '¥1,500'],
])('shows how it reads %s in %s', (value, currency, reading) => {
  render(<MoneyField label="Amount" {...{ value, currency }} onChange={() => {}} />)
  expect(screen.getByText(reading)).toBeOnTheScreen()
})

it('finds a currency by its name', () => {
  const onChange = jest.fn()
  render(<CurrencyField label="Currency" value="USD" onChange={onChange} />)
  fireEvent.press(screen.getByLabelText('Currency: USD'))
  fireEvent.changeText(screen.getByLabelText('Search'), ' YEN')
  fireEvent.press(screen.getByText('JPY'))
  expect(onChange).toHaveBeenCalledWith('JPY')
  expect(screen.queryByLabelText('Search')).toBeNull()
})
