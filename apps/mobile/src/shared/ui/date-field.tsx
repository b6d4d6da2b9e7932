import type { CalendarDate } from '@dueday/dates'
import { useTranslation } from 'react-i18next'
import { cn } from '@/shared/lib/cn'
import { useIsCramped } from '@/shared/lib/use-is-cramped'
import { DateInput } from './date-input'
import { Field, type FieldProps } from './field'
import { IconButton } from './icon-button'
import { Box } from './primitives'

export type DateFieldProps = FieldProps & {
  /** `YYYY-MM-DD`, or empty for no date. */
  value: CalendarDate
  onChange: (date: CalendarDate) => void
  /** Where the picker opens while there is no date. */
  today: CalendarDate
  clearable?: boolean
}

export function DateField(props: DateFieldProps) {
  const { label, value, onChange, clearable, testID } = props
  const { t } = useTranslation('common')
  const isCramped = useIsCramped()
  return (
    <Field {...props} className={cn(props.className, isCramped && 'min-w-full')}>
      <Box className="flex-row items-center gap-1">
        <DateInput {...props} />
        {clearable && value !== '' && (
          <IconButton
            testID={testID && `${testID}-clear`}
            icon="close-circle"
            color="muted"
            label={t('clearField', { label })}
            onPress={() => onChange('')}
          />
        )}
      </Box>
    </Field>
  )
}
