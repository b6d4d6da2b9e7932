import type { Attachment } from '@dueday/api'
import { useLocalCopy } from '@/features/attach-file'
import { QueryState } from '@/shared/ui/query-state'
import { FileView } from './file-view'

export function AttachmentView({ attachment }: { attachment: Attachment }) {
  const { name, mime } = attachment
  return (
    <QueryState query={useLocalCopy(attachment)}>
      {(uri) => <FileView uri={uri} name={name} isPdf={mime === 'application/pdf'} />}
    </QueryState>
  )
}
