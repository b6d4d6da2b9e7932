import type { Expense } from '@dueday/domain'
import { t } from 'i18next'
import { useState } from 'react'
import type { UseFormReturn } from 'react-hook-form'
import { createExpense, editExpense, markDueDates, useExpense } from '@/entities/expense'
import { useReminderPermission } from '@/features/local-reminders'
import { useToday } from '@/shared/clock'
import { errorMessage } from '@/shared/lib/error-message'
import { applyFieldErrors } from '@/shared/lib/forms'
import type { FormFields, FormValues } from './form-schema'
import { planSave } from './save-plan'

export type Saved = { id: Expense['id']; fields: FormFields }

/**
 * Saves in steps and remembers how far it came, so that trying again after a failure (a file that
 * would not upload, say) never adds the bill twice.
 */
export function useSaveExpense(
  form: UseFormReturn<FormValues, unknown, FormFields>,
  opened?: Saved,
) {
  const today = useToday()
  const permission = useReminderPermission()
  const [saved, setSaved] = useState(opened)
  const expense = useExpense(saved?.id)
  const original = saved && expense ? { expense, fields: saved.fields } : undefined

  async function saveRecord(fields: FormFields) {
    const { changes, correction, marks } = planSave(
      original,
      fields,
      form.getValues('earlierPaid'),
      today,
    )
    const id = original?.expense.id ?? (await createExpense({ ...fields, status: 'active' }))
    if (Object.keys(changes).length > 0) await editExpense(id, changes, { correction })
    setSaved({ id, fields })
    if (marks.length > 0) await markDueDates(id, marks)
    if (!original && permission.status === 'undetermined') void permission.request()
    return id
  }

  /** False when something failed, which the form then shows. */
  async function save(fields: FormFields): Promise<boolean> {
    let id
    try {
      id = await saveRecord(fields)
      return true
    } catch (error) {
      if (id)
        form.setError('root', {
          message: t('bills:form.filesFailed', { reason: errorMessage(error) }),
        })
      else applyFieldErrors(form, error, { amountMinor: 'amount' })
      return false
    }
  }

  return { original, save }
}
