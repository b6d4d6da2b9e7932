import { cn } from '@/shared/lib/cn'
import { BaseText, type TextProps } from './primitives'

const VARIANTS = {
  figure: 'text-[2.5rem] leading-[3rem] font-bold',
  title: 'text-[2rem] leading-[2.5rem] font-bold',
  heading: 'text-xl font-semibold',
  strong: 'text-base font-semibold',
  body: 'text-base',
  label: 'text-sm font-medium',
  muted: 'text-sm text-muted',
  caption: 'text-xs text-muted',
}

// Text that is large already need not double with the system's text size.
const MAX_SCALE: Partial<Record<keyof typeof VARIANTS, number>> = {
  figure: 1.2,
  title: 1.3,
  heading: 1.7,
}

type Props = TextProps & { variant?: keyof typeof VARIANTS }

export function Text({ variant = 'body', className, ...props }: Props) {
  return (
    <BaseText
      maxFontSizeMultiplier={MAX_SCALE[variant] ?? 2}
      className={cn('min-w-0 font-sans text-ink', VARIANTS[variant], className)}
      {...props}
    />
  )
}
