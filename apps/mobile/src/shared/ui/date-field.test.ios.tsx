import { fireEvent, render, screen } from '@testing-library/react-native'
import { DateField } from './date-field'

function openCalendar() {
  const onChange = jest.fn()
  render(<DateField label="Trial ends" value="" today="2027-01-15" onChange={onChange} />)
  fireEvent.press(screen.getByLabelText('Trial ends'))
  return onChange
}

it('takes the day that is picked in the calendar', () => {
  const onChange = openCalendar()
  const timestamp = new Date(2027, 0, 31, 0, 30).getTime()
  fireEvent(screen.getByTestId('date-picker'), 'change', { nativeEvent: { timestamp } })
  expect(onChange).toHaveBeenCalledWith('2027-01-31')
})

it('takes today when Done is pressed on the day that it opened on', () => {
  const onChange = openCalendar()
  fireEvent.press(screen.getByText('Done'))
  expect(onChange).toHaveBeenCalledWith('2027-01-15')
})
