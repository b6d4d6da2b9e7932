import type { CalendarDate } from '@dueday/dates'
import { CYCLES } from '@dueday/domain'
import { memo } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { fieldProps } from '@/shared/lib/forms'
import { DateField } from '@/shared/ui/date-field'
import { FormTextField } from '@/shared/ui/form-text-field'
import { Box } from '@/shared/ui/primitives'
import { SelectField } from '@/shared/ui/select-field'
import type { FormControl } from '../model/form-schema'

export const ScheduleFields = memo(function ScheduleFields({
  control,
  today,
}: {
  control: FormControl
  today: CalendarDate
}) {
  const { t } = useTranslation('bills')
  const cycle = useController({ control, name: 'cycle' })
  const startDate = useController({ control, name: 'startDate' })
  return (
    <>
      <Box className="flex-row flex-wrap items-start gap-x-3 gap-y-4">
        <SelectField
          {...fieldProps(cycle)}
          testID="cycle"
          className="grow basis-40"
          label={t('form.cycle')}
          options={CYCLES.map((value) => ({ value, label: t(`cycle.${value}`) }))}
        />
        <DateField
          {...fieldProps(startDate)}
          testID="start-date"
          className="grow basis-40"
          label={t('form.startDate')}
          today={today}
        />
      </Box>
      {cycle.field.value === 'custom' && (
        <FormTextField
          control={control}
          name="customDays"
          testID="custom-days"
          label={t('form.customDays')}
          inputMode="numeric"
        />
      )}
    </>
  )
})
