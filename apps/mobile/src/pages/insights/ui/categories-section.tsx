import type { CategoryCost } from '@dueday/domain'
import { useTranslation } from 'react-i18next'
import { CategoryIcon } from '@/entities/category'
import { money } from '@/shared/lib/money'
import { Card } from '@/shared/ui/card'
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
