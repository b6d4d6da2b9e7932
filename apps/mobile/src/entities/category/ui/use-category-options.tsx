import { CATEGORIES } from '@dueday/domain'
import { useTranslation } from 'react-i18next'
import { CategoryIcon } from './category-icon'

/** The categories as the options of a select. */
export function useCategoryOptions() {
  const { t } = useTranslation('bills')
  return CATEGORIES.map((value) => ({
    value,
    label: t(`category.${value}`),
    leading: <CategoryIcon category={value} size={32} />,
  }))
}
