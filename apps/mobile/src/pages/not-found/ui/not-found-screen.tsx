import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Button } from '@/shared/ui/button'
import { EmptyState } from '@/shared/ui/empty-state'

export function NotFoundScreen() {
  const { t } = useTranslation('common')
  return (
    <EmptyState
      testID="not-found-screen"
      icon="compass-outline"
      title={t('notFound.title')}
      message={t('notFound.message')}
    >
      <Button label={t('notFound.home')} onPress={() => router.replace('/')} />
    </EmptyState>
  )
}
