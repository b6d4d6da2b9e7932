import { FIRST_DATE, LAST_DATE, type CalendarDate } from '@dueday/dates'
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, Platform } from 'react-native'
import { dates } from '@/shared/lib/dates'
import { useColors } from '@/shared/lib/use-colors'
import { Button } from './button'
import type { DateFieldProps } from './date-field'
import { PickerBox } from './picker-box'
import { Sheet } from './sheet'

// The pickers speak in instants of the device's zone. No clock change skips noon.
const localNoon = (date: CalendarDate) => new Date(`${date}T12:00:00`)
const calendarDate = (picked: Date) =>
  [picked.getFullYear(), picked.getMonth() + 1, picked.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-')

/** The system's calendar: a dialog on Android, and inside a sheet on iOS. */
export function DateInput({ label, error, value, today, onChange, testID }: DateFieldProps) {
  const { t } = useTranslation('common')
  const { primary } = useColors()
  const [open, setOpen] = useState(false)
  const picker = {
    mode: 'date',
    value: localNoon(value || today),
    minimumDate: localNoon(FIRST_DATE),
    maximumDate: localNoon(LAST_DATE),
    onValueChange: (_: unknown, picked: Date) => onChange(calendarDate(picked)),
  } as const

  function handleOpen() {
    Keyboard.dismiss()
    if (Platform.OS === 'android') DateTimePickerAndroid.open(picker)
    else setOpen(true)
  }

  // iOS reports nothing for the date that it opened on.
  function handleDone() {
    if (!value) onChange(today)
    setOpen(false)
  }

  return (
    <>
      <PickerBox
        {...{ label, error, testID }}
        text={value ? dates.format(value) : undefined}
        placeholder={t('chooseDate')}
        icon="calendar-outline"
        onPress={handleOpen}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={label}>
        <DateTimePicker
          {...picker}
          testID="date-picker"
          display="inline"
          accentColor={primary}
          style={{ alignSelf: 'center' }}
        />
        <Button label={t('done')} onPress={handleDone} />
      </Sheet>
    </>
  )
}
