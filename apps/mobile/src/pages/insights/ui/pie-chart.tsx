import type { CategoryCost } from '@dueday/domain'
import { useTranslation } from 'react-i18next'
import { Box } from '@/shared/ui/primitives'
import { Text } from '@/shared/ui/text'
import { pieDrawing } from '../model/shapes'
import { ChartCanvas } from './chart-canvas'

const SIZE = 184

/** A ring around the share of the dearest category. */
export function PieChart({ categories }: { categories: CategoryCost[] }) {
  const { t } = useTranslation(['insights', 'bills'])
  const [dearest] = categories
  const inRing = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 }
  return (
    <Box
      testID="pie-chart"
      accessible
      role="img"
      aria-label={t('categories.summary')}
      className="my-4 self-center"
    >
      <ChartCanvas {...pieDrawing(categories, SIZE)} />
      {dearest && (
        <Box className="absolute inset-[32px] items-center justify-center">
          <Text {...inRing} variant="heading">
            {t('categories.percent', { percent: dearest.percent })}
          </Text>
          <Text {...inRing} variant="muted">
            {t(`bills:category.${dearest.category}`)}
          </Text>
        </Box>
      )}
    </Box>
  )
}
