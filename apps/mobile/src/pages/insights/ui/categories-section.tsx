import type { CategoryCost } from '@dueday/domain'
import { useTranslation } from 'react-i18next'
import { CategoryIcon } from '@/entities/category'
import { money } from '@/shared/lib/money'
import { Card } from '@/shared/ui/card'
import { Box } from '@/shared/ui/primitives'
import { Row } from '@/shared/ui/row'
import { Section } from '@/shared/ui/section'
import { Text } from '@/shared/ui/text'
import { PieChart } from './pie-chart'

type Props = { categories: CategoryCost[]; currency: string }

export function CategoriesSection({ categories, currency }: Props) {
  const { t } = useTranslation(['insights', 'bills'])
  return (
    <Section title={t('categories.title')}>
      <Card className="pb-1.5">
        <Text variant="muted">{t('categories.hint')}</Text>
        <PieChart categories={categories} />
        {categories.map(({ category, amountMinor, percent }) => (
          // Beside the row, which drops its own icon for large text. This one is the chart's key.
          <Box key={category} className="flex-row items-center gap-3">
            <CategoryIcon category={category} />
            <Box className="flex-1">
              <Row
                testID={`category-${category}`}
                title={t(`bills:category.${category}`)}
                subtitle={
                  percent > 0
                    ? t('categories.percent', { percent })
                    : t('categories.underOnePercent')
                }
                value={money.format(amountMinor, currency)}
              />
            </Box>
          </Box>
        ))}
      </Card>
    </Section>
  )
}
