import type { QueueEntry } from '@dueday/sync'
import { useTranslation } from 'react-i18next'
import { showError } from '@/shared/lib/toasts'
import { currentReplica, syncNow, useStore } from '@/shared/store'
import { Button } from '@/shared/ui/button'
import { Notice } from '@/shared/ui/notice'
import { Box } from '@/shared/ui/primitives'
import { Sheet } from '@/shared/ui/sheet'

function RefusedEdit({ entry }: { entry: QueueEntry }) {
  const { t } = useTranslation('sync')
  const { edit, subject, refusal } = entry
  const reasons = new Set([refusal?.message, ...Object.values(refusal?.fields ?? {})])
  return (
    <Notice
      testID="refused-edit"
      tone="danger"
      title={t(`refused.${edit.kind}`, { name: subject })}
      message={[...reasons].join('\n')}
    >
      <Box className="flex-row flex-wrap justify-end gap-2">
        <Button
          small
          testID="refused-discard"
          variant="ghost-danger"
          label={t('refused.discard')}
          onPress={() => currentReplica()?.discard(entry).catch(showError)}
        />
        <Button
          small
          testID="refused-retry"
          label={t('refused.retry')}
          onPress={() => currentReplica()?.retry(entry).then(syncNow, showError)}
        />
      </Box>
    </Notice>
  )
}

export function RefusedEdits({ open, onClose }: { open: boolean; onClose: () => void }) {
  const { t } = useTranslation('sync')
  const refused = useStore((state) => state.refused)
  return (
    <Sheet open={open} onClose={onClose} title={t('refused.title')}>
      {refused?.map((entry) => (
        <RefusedEdit key={entry.edit.id} entry={entry} />
      ))}
    </Sheet>
  )
}
