import { CATEGORIES, type Category } from '@dueday/domain'
import { t } from 'i18next'
import { foldText } from '@/shared/lib/fold-text'

/** The last telling word decides, as it names the thing: "phone insurance" is insurance. */
export function suggestCategory(name: string): Category {
  for (const word of foldText(name)
    .split(/[^\p{L}\p{N}]+/u)
    .reverse()) {
    const category = CATEGORIES.find(
      (each) => each !== 'other' && t(`bills:categoryWords.${each}`).split(' ').includes(word),
    )
    if (category) return category
  }
  return 'other'
}
