import type { Attachment } from '@dueday/api'
import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { deleteAttachment, FileRow } from '@/features/attach-file'
import { ConfirmSheet } from '@/shared/ui/confirm-sheet'

export function StoredFile({ attachment: { id, name, sizeBytes } }: { attachment: Attachment }) {
  const { t } = useTranslation(['attachments', 'common'])
  const [asking, setAsking] = useState(false)
  const kilobytes = Math.ceil(sizeBytes / 1024)
  const size =
    kilobytes < 1024
      ? t('kilobytes', { size: kilobytes })
      : t('megabytes', { size: kilobytes / 1024 })
  return (
    <>
      <FileRow
        name={name}
        subtitle={size}
        onOpen={() => router.push(`/attachment/${id}`)}
        onRemove={() => setAsking(true)}
      />
      <ConfirmSheet
        destructive
        open={asking}
        title={t('deleteTitle', { name })}
        message={t('deleteMessage')}
        confirmLabel={t('common:delete')}
        onConfirm={() => deleteAttachment(id)}
        onClose={() => setAsking(false)}
      />
    </>
  )
}
