import type { ColorToken } from '@dueday/tokens'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import { useColors } from '@/shared/lib/use-colors'
import { Box } from './primitives'

export function Spinner({ color = 'primary' }: { color?: ColorToken }) {
  const { t } = useTranslation('common')
  return <ActivityIndicator aria-label={t('loading')} color={useColors()[color]} />
}

/** A spinner that holds the place of a screen's or a section's content. */
export function Loading() {
  return (
    <Box testID="loading" className="grow items-center justify-center py-12">
      <Spinner />
    </Box>
  )
}
