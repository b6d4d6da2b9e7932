import { useQuery } from '@tanstack/react-query'
import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { api, ApiError, queryClient, unwrap } from '@/shared/api'
import { EmptyState } from '@/shared/ui/empty-state'
import { QueryState } from '@/shared/ui/query-state'
import { StackScreen } from '@/shared/ui/stack-screen'
import { AttachmentView } from './attachment-view'

export function AttachmentScreen() {
  const { t } = useTranslation('attachments')
  const { id } = useLocalSearchParams<{ id: string }>()
  const query = useQuery(
    {
      queryKey: ['attachment', id],
      queryFn: () => unwrap(api.GET('/attachments/{id}', { params: { path: { id } } })),
    },
    queryClient,
  )
  const { data, error } = query
  return (
    <StackScreen
      testID="attachment-viewer"
      scroll={false}
      title={data?.name ?? t('one')}
      backTo={data ? `/expense/${data.expenseId}` : '/expenses'}
    >
      {error instanceof ApiError && error.status === 404 ? (
        <EmptyState icon="document-outline" title={t('gone')} message={t('goneMessage')} />
      ) : (
        <QueryState query={query}>
          {(attachment) => <AttachmentView attachment={attachment} />}
        </QueryState>
      )}
    </StackScreen>
  )
}
