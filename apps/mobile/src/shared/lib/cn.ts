import { clsx, type ClassValue } from 'clsx'
import { extendTailwindMerge } from 'tailwind-merge'

const merge = extendTailwindMerge({
  extend: { theme: { radius: ['control', 'card', 'sheet'], shadow: ['soft', 'raised'] } },
})

/** Joins class names; of two that clash, the later wins. */
export const cn = (...classes: ClassValue[]) => merge(clsx(classes))
