import type { Category } from '@dueday/domain'
import { IconCircle } from '@/shared/ui/icon'
import { CATEGORY_ICONS, categoryColorToken } from '../model/appearance'

export function CategoryIcon({ category, size }: { category: Category; size?: number }) {
  return (
    <IconCircle name={CATEGORY_ICONS[category]} color={categoryColorToken(category)} size={size} />
  )
}
