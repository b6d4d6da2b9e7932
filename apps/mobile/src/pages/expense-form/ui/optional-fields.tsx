import type { CalendarDate } from '@dueday/dates'
import { memo } from 'react'
import { Controller } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useCategoryOptions } from '@/entities/category'
import { leadText } from '@/entities/entry'
import { AttachmentField } from '@/features/attach-file'
import { fieldProps } from '@/shared/lib/forms'
import { DateField } from '@/shared/ui/date-field'
import { FormSelectField } from '@/shared/ui/form-select-field'
import { FormTextField } from '@/shared/ui/form-text-field'
import { Box } from '@/shared/ui/primitives'
import { SwitchRow } from '@/shared/ui/switch-row'
import type { FormControl } from '../model/form-schema'

const LEAD_DAYS = Array.from({ length: 31 }, (_, days) => days)

type Props = { control: FormControl; expenseId?: string; today: CalendarDate }

/** The fields whose defaults are right for most bills. */
export const OptionalFields = memo(function OptionalFields({ control, expenseId, today }: Props) {
  const { t } = useTranslation('bills')
  const categories = useCategoryOptions()

  const leads = LEAD_DAYS.map((value) => ({
    value,
    get label() {
      return leadText(value)
    },
  }))
  return (
    <>
      <Box className="flex-row flex-wrap items-start gap-x-3 gap-y-4">
        <FormSelectField
          control={control}
          name="category"
          testID="category"
          className="grow basis-40"
          label={t('form.category')}
          options={categories}
        />
        <FormSelectField
          control={control}
          name="reminderLeadDays"
          testID="reminder"
          className="grow basis-40"
          label={t('form.reminder')}
          options={leads}
        />
      </Box>
      <Controller
        control={control}
        name="autoPay"
        render={({ field }) => (
          <SwitchRow
            testID="auto-pay"
            label={t('form.autoPay')}
            hint={t('form.autoPayHint')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="trialEndDate"
        render={(field) => (
          <DateField
            {...fieldProps(field)}
            clearable
            testID="trial-end"
            label={t('form.trialEnd')}
            hint={t('form.trialHint')}
            today={today}
          />
        )}
      />
      <FormTextField multiline control={control} name="note" testID="note" label={t('form.note')} />
      <Controller
        control={control}
        name="files"
        render={({ field }) => (
          <AttachmentField expenseId={expenseId} value={field.value} onChange={field.onChange} />
        )}
      />
    </>
  )
})
