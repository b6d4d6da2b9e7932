import type { ErrorBoundaryProps } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Button } from '@/shared/ui/button'
import { EmptyState } from '@/shared/ui/empty-state'
import { Box } from '@/shared/ui/primitives'
import { Text } from '@/shared/ui/text'

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation('common')
  return (
    <Box testID="crash-screen" className="flex-1 bg-page">
      <EmptyState icon="bandage-outline" title={t('crash.title')} message={t('crash.message')}>
        <Button label={t('retry')} onPress={retry} />
        <Text variant="caption" selectable numberOfLines={4} className="text-center">
          {error.message}
        </Text>
      </EmptyState>
    </Box>
  )
}
