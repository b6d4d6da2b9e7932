import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import {
  FileRow,
  PickButtons,
  uploadAttachments,
  useAttachments,
  type PickedFile,
} from '@/features/attach-file'
import { queryClient, useOnline } from '@/shared/api'
import { Card } from '@/shared/ui/card'
import { Section } from '@/shared/ui/section'
import { Spinner } from '@/shared/ui/spinner'
import { Text } from '@/shared/ui/text'
import { Failure } from './failure'
import { StoredFile } from './stored-file'

export function Attachments({ expenseId }: { expenseId: string }) {
  const { t } = useTranslation('attachments')
  const isOnline = useOnline()
  const { data: stored = [], isLoading, error, refetch } = useAttachments(expenseId)
  const mutationFn = (file: PickedFile) => uploadAttachments(expenseId, [file])
  const upload = useMutation({ mutationFn }, queryClient)

  return (
    <Section testID="attachments" title={t('title')} action={isLoading && isOnline && <Spinner />}>
      {error && isOnline && <Failure tone="warning" error={error} onRetry={() => refetch()} />}
      {(stored.length > 0 || upload.isPending) && (
        <Card rows>
          {stored.map((attachment) => (
            <StoredFile key={attachment.id} attachment={attachment} />
          ))}
          {upload.isPending && <FileRow name={upload.variables.name} subtitle={t('uploading')} />}
        </Card>
      )}
      {upload.isError && (
        <Failure
          testID="upload-error"
          tone="danger"
          title={t('notUploaded', { name: upload.variables.name })}
          error={upload.error}
          onRetry={() => upload.mutate(upload.variables)}
        />
      )}
      {isOnline ? (
        !upload.isPending && <PickButtons count={stored.length} onPick={upload.mutate} />
      ) : (
        <Text variant="muted">{t('offline')}</Text>
      )}
    </Section>
  )
}
