import type { Plan } from '@dueday/api'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { changePlan } from '@/entities/provider'
import { showToast } from '@/shared/lib/toasts'
import { ConfirmSheet } from '@/shared/ui/confirm-sheet'
import { OnlineButton } from '@/shared/ui/online-button'

export function ArchiveButton({ plan: { id, name, archived } }: { plan: Plan }) {
  const { t } = useTranslation('billing')
  const [open, setOpen] = useState(false)
  return (
    <>
      {!archived && (
        <OnlineButton
          testID="archive-plan"
          variant="ghost-danger"
          label={t('plan.archive')}
          action={() => setOpen(true)}
        />
      )}
      <ConfirmSheet
        open={open}
        title={t('plan.archiveTitle', { name })}
        message={t('plan.archiveMessage')}
        confirmLabel={t('plan.archive')}
        onConfirm={() =>
          changePlan(id, { archived: true }).then(() => showToast(t('plans.archived')))
        }
        onClose={() => setOpen(false)}
      />
    </>
  )
}
