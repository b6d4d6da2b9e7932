import type { CategoryCost } from '@dueday/domain'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { CategoryIcon } from '@/entities/category'
import { money } from '@/shared/lib/money'
import { Card } from '@/shared/ui/card'
import { Row } from '@/shared/ui/row'
import { Section } from '@/shared/ui/section'
import { Text } from '@/shared/ui/text'
import { pieDrawing } from '../model/shapes'
import { ChartCanvas } from './chart-canvas'

const PIE_SIZE = 180

export function CategoriesSection({
  categories,
  currency,
}: {
  categories: CategoryCost[]
  currency: string
}) {
  const { t } = useTranslation(['insights', 'bills'])
  return (
    <Section title={t('categories.title')}>
      <Card className="pb-1.5">
        <Text variant="muted">{t('categories.hint')}</Text>
        <View
          testID="pie-chart"
          accessible
          role="img"
          aria-label={t('categories.summary')}
          className="my-4 self-center"
          style={{ width: PIE_SIZE, height: PIE_SIZE }}
        >
          <ChartCanvas {...pieDrawing(categories, PIE_SIZE)} />
        </View>
        {categories.map(({ category, amountMinor, percent }) => (
          <Row
            key={category}
            testID={`category-${category}`}
            leading={<CategoryIcon category={category} />}
            title={t(`bills:category.${category}`)}
            subtitle={
              percent > 0 ? t('categories.percent', { percent }) : t('categories.underOnePercent')
            }
            value={money.format(amountMinor, currency)}
          />
        ))}
      </Card>
    </Section>
  )
}
