import type { Expense } from '@dueday/domain'
import { t } from 'i18next'
import { useMemo, useState } from 'react'
import type { UseFormReturn } from 'react-hook-form'
import { createExpense, editExpense, markDueDates, useExpense } from '@/entities/expense'
import { uploadAttachments } from '@/features/attach-file'
import { useToday } from '@/shared/clock'
import { errorMessage } from '@/shared/lib/error-message'
import { LocalError } from '@/shared/store'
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
    try {
      await markDueDates(id, marks)
      await uploadFiles(id)
    } catch (error) {
      setSaved({ id, fields })
      throw error
    }
  }

  async function uploadFiles(id: Expense['id']) {
    const files = form.getValues('files')
    if (files.length === 0) return
    try {
      await uploadAttachments(id, files, (left) => form.setValue('files', left))
    } catch (error) {
      const reason = errorMessage(error)
      throw new LocalError('upload', t('attachments:savedWithoutFiles', { reason }))
    }
  }

  return { original, save }
}
