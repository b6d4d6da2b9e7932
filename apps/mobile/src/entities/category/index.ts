export { categoryColorToken } from './model/appearance'
export { CategoryIcon } from './ui/category-icon'
export { useCategoryOptions } from './ui/use-category-options'
