import type { Plan } from '@dueday/api'
import { useTranslation } from 'react-i18next'
import { changePlan } from '@/entities/provider'
import { showToast } from '@/shared/lib/toasts'
import { ConfirmButton } from '@/shared/ui/confirm-button'

export function ArchiveButton({ plan: { id, name, archived } }: { plan: Plan }) {
  const { t } = useTranslation('billing')
  return (
    <ConfirmButton
      testID="archive-plan"
      offered={!archived}
      label={t('plan.archive')}
      title={t('plan.archiveTitle', { name })}
      message={t('plan.archiveMessage')}
      onConfirm={() =>
        changePlan(id, { archived: true }).then(() => showToast(t('plans.archived')))
      }
    />
  )
}
