import { isFormer, seatsOf, type SplitView } from '@dueday/domain'
import { useTranslation } from 'react-i18next'
import { leaveSplit, stopSplit } from '@/entities/split'
import { showToast } from '@/shared/lib/toasts'
import { ConfirmButton } from '@/shared/ui/confirm-button'

/** The owner ends the split, and a member leaves it. */
export function ExitButton({ split, userId }: { split: SplitView; userId: string }) {
  const { t } = useTranslation('splits')
  if (split.status !== 'running' || seatsOf(split, userId).every(isFormer)) return null
  const exit = split.ownerId === userId ? 'end' : 'leave'
  const { name } = split.bill

  async function handleConfirm() {
    await (exit === 'end' ? stopSplit : leaveSplit)(split.id)
    showToast(t(`detail.${exit}Done`, { name }))
  }

  return (
    <ConfirmButton
      destructive
      testID={`${exit}-split`}
      label={t(`detail.${exit}`)}
      title={t(`detail.${exit}Title`, { name })}
      message={t(`detail.${exit}Message`)}
      onConfirm={handleConfirm}
    />
  )
}
