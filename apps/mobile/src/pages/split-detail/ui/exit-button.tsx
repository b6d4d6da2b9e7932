import { isFormer, seatsOf, type SplitView } from '@dueday/domain'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { leaveSplit, stopSplit } from '@/entities/split'
import { showToast } from '@/shared/lib/toasts'
import { ConfirmSheet } from '@/shared/ui/confirm-sheet'
import { OnlineButton } from '@/shared/ui/online-button'

/** The owner ends the split, and a member leaves it. */
export function ExitButton({ split, userId }: { split: SplitView; userId: string }) {
  const { t } = useTranslation('splits')
  const [open, setOpen] = useState(false)
  if (split.status !== 'running' || seatsOf(split, userId).every(isFormer)) return null
  const exit = split.ownerId === userId ? 'end' : 'leave'
  const { name } = split.bill

  async function handleConfirm() {
    await (exit === 'end' ? stopSplit : leaveSplit)(split.id)
    showToast(t(`detail.${exit}Done`, { name }))
  }

  return (
    <>
      <OnlineButton
        testID={`${exit}-split`}
        variant="ghost-danger"
        label={t(`detail.${exit}`)}
        action={() => setOpen(true)}
      />
      <ConfirmSheet
        destructive
        open={open}
        title={t(`detail.${exit}Title`, { name })}
        message={t(`detail.${exit}Message`)}
        confirmLabel={t(`detail.${exit}`)}
        onConfirm={handleConfirm}
        onClose={() => setOpen(false)}
      />
    </>
  )
}
