import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import {
  FileRow,
  PickButtons,
  uploadAttachments,
  useAttachments,
  type PickedFile,
} from '@/features/attach-file'
import { queryClient } from '@/shared/api'
import { errorMessage } from '@/shared/lib/error-message'
import { Button } from '@/shared/ui/button'
import { Card } from '@/shared/ui/card'
import { Notice } from '@/shared/ui/notice'
import { Section } from '@/shared/ui/section'
import { Spinner } from '@/shared/ui/spinner'
import { StoredFile } from './stored-file'

export function Attachments({ expenseId }: { expenseId: string }) {
  const { t } = useTranslation(['attachments', 'common'])
  const { data: stored = [], isLoading, error, refetch } = useAttachments(expenseId)
  const mutationFn = (file: PickedFile) => uploadAttachments(expenseId, [file])
  const upload = useMutation({ mutationFn }, queryClient)
  const retry = { small: true, variant: 'ghost', label: t('common:retry') } as const

  return (
    <Section testID="attachments" title={t('title')} action={isLoading && <Spinner />}>
      {error && (
        <Notice tone="warning" message={errorMessage(error)}>
          <Button {...retry} onPress={() => refetch()} />
        </Notice>
      )}
      {(stored.length > 0 || upload.isPending) && (
        <Card rows>
          {stored.map((attachment) => (
            <StoredFile key={attachment.id} attachment={attachment} />
          ))}
          {upload.isPending && <FileRow name={upload.variables.name} subtitle={t('uploading')} />}
        </Card>
      )}
      {upload.isError && (
        <Notice
          testID="upload-error"
          tone="danger"
          title={t('notUploaded', { name: upload.variables.name })}
          message={errorMessage(upload.error)}
        >
          <Button {...retry} onPress={() => upload.mutate(upload.variables)} />
        </Notice>
      )}
      {!upload.isPending && <PickButtons count={stored.length} onPick={upload.mutate} />}
    </Section>
  )
}
