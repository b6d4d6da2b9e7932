import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { deleteExpense } from '@/entities/expense'
import { useOwedWarning } from '@/entities/split'
import { showToast } from '@/shared/lib/toasts'
import { Button } from '@/shared/ui/button'
import { ConfirmSheet } from '@/shared/ui/confirm-sheet'

type Props = { id: string; name: string; onDeleted?: () => void }

export function DeleteBillButton({ id, name, onDeleted }: Props) {
  const { t } = useTranslation('bills')
  const [open, setOpen] = useState(false)
  const owed = useOwedWarning(id)

  async function handleConfirm() {
    await deleteExpense(id)
    onDeleted?.()
    router.dismissTo('/expenses')
    showToast(t('manage.deleted', { name }))
  }

  return (
    <>
      <Button
        testID="delete"
        variant="ghost-danger"
        icon="trash-outline"
        label={t('manage.delete')}
        onPress={() => setOpen(true)}
      />
      <ConfirmSheet
        destructive
        testID="delete-sheet"
        open={open}
        title={t('manage.deleteTitle', { name })}
        message={[owed, t('manage.deleteMessage')].filter(Boolean).join('\n\n')}
        confirmLabel={t('manage.delete')}
        onConfirm={handleConfirm}
        onClose={() => setOpen(false)}
      />
    </>
  )
}
