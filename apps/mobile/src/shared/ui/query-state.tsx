import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { errorMessage } from '@/shared/lib/error-message'
import { Button } from './button'
import { EmptyState } from './empty-state'
import { Loading } from './spinner'

type Query<Data> = {
  data: Data | undefined
  error: unknown
  fetchStatus: 'fetching' | 'paused' | 'idle'
  refetch: () => unknown
}

type Props<Data> = { query: Query<Data>; children: (data: Data) => ReactNode }

/** Draws a query's data, else a spinner, else why there is none with a button to try again. */
export function QueryState<Data>({ query, children }: Props<Data>) {
  const { t } = useTranslation('common')
  if (query.data !== undefined) return children(query.data)
  if (query.fetchStatus === 'paused')
    return <ErrorState message={t('needsNetwork')} onRetry={query.refetch} />
  if (query.error && query.fetchStatus === 'idle') {
    return <ErrorState message={errorMessage(query.error)} onRetry={query.refetch} />
  }
  return <Loading />
}

export function ErrorState({ message, onRetry }: { message: string; onRetry: () => unknown }) {
  const { t } = useTranslation('common')
  return (
    <EmptyState
      testID="error-state"
      icon="cloud-offline-outline"
      title={t('couldNotLoad')}
      message={message}
    >
      <Button
        testID="retry"
        variant="secondary"
        icon="refresh"
        label={t('retry')}
        onPress={() => onRetry()}
      />
    </EmptyState>
  )
}
