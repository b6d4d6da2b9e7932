import { zodResolver } from '@hookform/resolvers/zod'
import { router } from 'expo-router'
import { memo, useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useUser } from '@/entities/session'
import { DeleteBillButton } from '@/features/manage-bill'
import { useToday } from '@/shared/clock'
import { submitForm } from '@/shared/lib/forms'
import { showToast } from '@/shared/lib/toasts'
import { BelowFold } from '@/shared/ui/below-fold'
import { FormSubmit } from '@/shared/ui/form-submit'
import { Box } from '@/shared/ui/primitives'
import { StackScreen } from '@/shared/ui/stack-screen'
import { useLeaveGuard } from '@/shared/ui/use-leave-guard'
import {
  blankValues,
  formSchema,
  valuesOf,
  type FormFields,
  type FormValues,
} from '../model/form-schema'
import { useSaveExpense, type Saved } from '../model/use-save-expense'
import { AmountField } from './amount-field'
import { NameField } from './name-field'
import { OptionalFields } from './optional-fields'
import { ScheduleFields } from './schedule-fields'
import { SchedulePreview } from './schedule-preview'

export const ExpenseForm = memo(function ExpenseForm({ opened }: { opened?: Saved }) {
  const { t } = useTranslation('bills')
  const today = useToday()
  const { defaultCurrency } = useUser()
  const [defaultValues] = useState(() =>
    opened ? valuesOf(opened.fields) : blankValues(today, defaultCurrency),
  )
  const form = useForm<FormValues, unknown, FormFields>({
    resolver: zodResolver(formSchema),
    defaultValues,
  })
  const { control, formState } = form
  const { original, save } = useSaveExpense(form, opened)
  const { leaveSheet, allowLeave } = useLeaveGuard(formState.isDirty)

  async function saveAndLeave(fields: FormFields) {
    await save(fields)
    allowLeave()
    router.dismissTo('/expenses')
    showToast(t(opened ? 'form.saved' : 'form.added', { name: fields.name }))
  }

  return (
    <StackScreen
      testID="expense-form"
      title={t(opened ? 'form.editTitle' : 'form.newTitle')}
      backTo="/expenses"
      footer={
        <FormSubmit
          control={control}
          testID="save"
          label={t('form.save')}
          onPress={submitForm(form, saveAndLeave, { amountMinor: 'amount' })}
        />
      }
    >
      <Box className="gap-4">
        <NameField form={form} isNew={!opened} />
        <AmountField control={control} original={original} />
        <ScheduleFields control={control} today={today} />
        <SchedulePreview control={control} original={original} today={today} />
        <BelowFold>
          <OptionalFields control={control} expenseId={original?.expense.id} today={today} />
        </BelowFold>
      </Box>
      {opened && (
        <DeleteBillButton id={opened.id} name={opened.fields.name} onDeleted={allowLeave} />
      )}
      {leaveSheet}
    </StackScreen>
  )
})
