import type { CalendarMonth } from '@dueday/dates'
import { useTranslation } from 'react-i18next'
import { ConfirmButton } from '@/shared/ui/confirm-button'
import { removeBudget } from '../api/remove-budget'

type Props = { month: CalendarMonth; offered: boolean; onRemoved: () => void }

export function RemoveBudgetButton({ month, offered, onRemoved }: Props) {
  const { t } = useTranslation('budget')
  return (
    <ConfirmButton
      destructive
      testID="remove-budget"
      offered={offered}
      label={t('editor.remove')}
      title={t('editor.removeTitle')}
      message={t('editor.removeMessage')}
      onConfirm={() => removeBudget(month).then(onRemoved)}
    />
  )
}
