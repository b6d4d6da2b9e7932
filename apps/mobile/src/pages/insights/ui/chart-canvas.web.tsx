import { useIsFocused } from 'expo-router'
import { lazy, Suspense, type ComponentType } from 'react'
import { useTranslation } from 'react-i18next'
import { Loading } from '@/shared/ui/spinner'
import { Text } from '@/shared/ui/text'
import type { Drawing } from '../model/shapes'

function LoadFailure() {
  const { t } = useTranslation('insights')
  return (
    <Text testID="chart-failed" variant="muted" className="my-auto bg-card text-center">
      {t('chartFailed')}
    </Text>
  )
}

// Skia reads its engine as it is imported, so the engine's 8 MB must have arrived before that.
async function loadCanvas() {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb')
  await LoadSkiaWeb({ locateFile: (file) => `${process.env.EXPO_BASE_URL ?? ''}/${file}` })
  return { default: (await import('./skia-canvas')).SkiaCanvas }
}

const LazyCanvas = lazy<ComponentType<Drawing>>(() =>
  loadCanvas().catch(() => ({ default: LoadFailure })),
)

export function ChartCanvas(drawing: Drawing) {
  // A hidden screen has no size, and Skia throws when it makes a surface without one.
  if (!useIsFocused()) return null
  return (
    <Suspense fallback={<Loading />}>
      <LazyCanvas {...drawing} />
    </Suspense>
  )
}
