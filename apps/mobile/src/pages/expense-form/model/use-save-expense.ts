import type { Expense } from '@dueday/domain'
import { useMemo, useState } from 'react'
import type { UseFormReturn } from 'react-hook-form'
import { createExpense, editExpense, markDueDates, useExpense } from '@/entities/expense'
import { useReminderPermission } from '@/features/local-reminders'
import { useToday } from '@/shared/clock'
import type { FormFields, FormValues } from './form-schema'
import { planSave } from './save-plan'

export type Saved = { id: Expense['id']; fields: FormFields }

/**
 * Saves in steps and remembers how far it came, so that trying again after a failure never adds
 * the bill twice.
 */
export function useSaveExpense(
  form: UseFormReturn<FormValues, unknown, FormFields>,
  opened?: Saved,
) {
  const today = useToday()
  const permission = useReminderPermission()
  const [saved, setSaved] = useState(opened)
  const expense = useExpense(saved?.id)
  const original = useMemo(
    () => saved && expense && { expense, fields: saved.fields },
    [saved, expense],
  )

  async function save(fields: FormFields) {
    const { changes, correction, marks } = planSave(
      original,
      fields,
      form.getValues('earlierPaid'),
      today,
    )
    const id = original?.expense.id ?? (await createExpense({ ...fields, status: 'active' }))
    await editExpense(id, changes, { correction })
    setSaved({ id, fields })
    await markDueDates(id, marks)
    if (!original && permission.status === 'undetermined') void permission.request()
  }

  return { original, save }
}
