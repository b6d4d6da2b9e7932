import type { Plan, PlanFields } from '@dueday/api'
import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useOnline } from '@/shared/api'
import { submitForm } from '@/shared/lib/forms'
import { showToast } from '@/shared/lib/toasts'
import { FormSubmit } from '@/shared/ui/form-submit'
import { FormTextField } from '@/shared/ui/form-text-field'
import { Notice } from '@/shared/ui/notice'
import { Box } from '@/shared/ui/primitives'
import { useLeaveGuard } from '@/shared/ui/use-leave-guard'
import { planFormSchema, type PlanValues } from '../model/plan-values'
import { PriceFields } from './price-fields'

type Props = {
  values: PlanValues
  locked?: boolean
  save: (fields: PlanFields) => Promise<Plan>
  onSaved: (plan: Plan) => void
}

export function PlanForm({ values, locked = false, save, onSaved }: Props) {
  const { t } = useTranslation(['billing', 'common'])
  const form = useForm({
    resolver: zodResolver(planFormSchema),
    values,
    resetOptions: { keepDirtyValues: true },
  })
  const { control } = form
  const { leaveSheet, allowLeave } = useLeaveGuard(form.formState.isDirty)

  async function handleSave(fields: PlanFields) {
    const plan = await save(fields)
    showToast(t('plan.saved'))
    allowLeave()
    onSaved(plan)
  }

  return (
    <Box className="gap-4">
      <FormTextField control={control} name="name" testID="plan-name" label={t('plan.name')} />
      {locked ? (
        <Notice
          testID="price-locked"
          tone="neutral"
          icon="lock-closed"
          message={t('plan.locked')}
        />
      ) : (
        <PriceFields control={control} />
      )}
      <FormTextField
        control={control}
        name="trialDays"
        testID="plan-trial"
        label={t('plan.trialDays')}
        hint={t('plan.trialHint')}
        inputMode="numeric"
      />
      <FormTextField
        multiline
        control={control}
        name="description"
        testID="plan-description"
        label={t('plan.description')}
      />
      <FormSubmit
        control={control}
        testID="save-plan"
        label={t('common:save')}
        disabled={!useOnline()}
        onPress={submitForm(form, handleSave, { amountMinor: 'amount' })}
      />
      {leaveSheet}
    </Box>
  )
}
