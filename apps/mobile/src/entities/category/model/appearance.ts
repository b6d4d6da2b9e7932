import type { Category } from '@dueday/domain'
import type { ColorToken } from '@dueday/tokens'
import type { IconName } from '@/shared/ui/icon'

export const CATEGORY_ICONS: Record<Category, IconName> = {
  media: 'play',
  software: 'apps',
  housing: 'home',
  utilities: 'flash',
  insurance: 'shield-checkmark',
  telecom: 'wifi',
  fitness: 'barbell',
  other: 'receipt',
}

export const categoryColorToken = (category: Category): ColorToken => `category-${category}`
