import { RENT, TODAY } from '@/shared/testing/bills'
import { blankValues, formSchema, valuesOf } from './form-schema'

const read = (typed) =>
  formSchema.safeParse({ ...blankValues(TODAY, 'USD'), name: 'Rent', amount: '5', ...typed })
const problems = (typed) =>
  Object.fromEntries(read(typed).error.issues.map(({ path, message }) => [path[0], message]))

it('makes a monthly bill with a reminder out of a name and an amount', () => {
  expect(read({ name: ' Rent ', amount: '1,5' }).data).toEqual({
    name: 'Rent',
    amountMinor: 150,
    currency: 'USD',
    cycle: 'monthly',
    customDays: null,
    startDate: TODAY,
    trialEndDate: null,
    category: 'other',
    reminderLeadDays: 3,
    autoPay: false,
    note: null,
  })
})

it('gives back a saved bill’s own fields when nothing is touched', () => {
  const { status: _, ...fields } = {
    ...RENT,
    currency: 'KWD',
    amountMinor: 1234,
    cycle: 'custom',
    customDays: 10,
    note: 'Flat 2',
  }
  expect(formSchema.parse(valuesOf(fields))).toEqual(fields)
})

it('names every field at fault at once', () => {
  expect(problems({ name: ' ', amount: '1.999', cycle: 'custom', startDate: '' })).toEqual({
    name: 'Enter a name',
    amount: expect.stringContaining('2 decimal'),
    customDays: 'Say how many days the cycle has',
    startDate: expect.stringContaining('Enter a date'),
  })
})

it.each(['0', '3661', '1.5', '1e2', 'ten'])(
  'refuses %s as the days of a custom cycle',
  (customDays) => {
    expect(problems({ cycle: 'custom', customDays })).toEqual({
      customDays: 'Enter a whole number from 1 to 3660',
    })
  },
)

it('reads days in other digits, and drops them when the cycle is not custom', () => {
  expect(read({ cycle: 'custom', customDays: ' ١٤ ' }).data.customDays).toBe(14)
  expect(read({ cycle: 'weekly', customDays: 'ten' }).data.customDays).toBeNull()
})
