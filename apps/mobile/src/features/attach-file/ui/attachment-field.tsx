import { useTranslation } from 'react-i18next'
import { Field } from '@/shared/ui/field'
import { useAttachments } from '../api/attachments'
import type { PickedFile } from '../model/picked-file'
import { FileRow } from './file-row'
import { PickButtons } from './pick-buttons'

type Props = { expenseId?: string; value: PickedFile[]; onChange: (files: PickedFile[]) => void }

/** Collects files to upload once the expense is saved. */
export function AttachmentField({ expenseId, value, onChange }: Props) {
  const { t } = useTranslation('attachments')
  const stored = useAttachments(expenseId).data ?? []
  return (
    <Field label={t('title')}>
      {value.map((file) => (
        <FileRow
          key={file.id}
          name={file.name}
          subtitle={t('waiting')}
          onRemove={() => onChange(value.filter(({ id }) => id !== file.id))}
        />
      ))}
      <PickButtons
        count={stored.length + value.length}
        onPick={(file) => onChange([...value, file])}
      />
    </Field>
  )
}
