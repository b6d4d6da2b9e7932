import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { fireEvent, render, screen } from '@testing-library/react-native'
import { DateField } from './date-field'

it("opens the system's dialog on the field's day and takes the day that is picked", () => {
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {})
  const onChange = jest.fn()
  render(<DateField label="Starts" value="2027-08-01" today="2027-01-15" onChange={onChange} />)
  fireEvent.press(screen.getByLabelText('Starts: Aug 1, 2027'))

  const [{ value, onValueChange }] = open.mock.calls[0]
  expect(value.toDateString()).toBe('Sun Aug 01 2027')
  onValueChange({}, new Date(2027, 0, 31, 23, 30))
  expect(onChange).toHaveBeenCalledWith('2027-01-31')
})
