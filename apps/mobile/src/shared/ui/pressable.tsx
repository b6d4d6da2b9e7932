import { cn } from '@/shared/lib/cn'
import { BasePressable, type PressableProps } from './primitives'

/** A button by default, at least 44 pt high, that dims while pressed. */
export function Pressable({ className, ...props }: PressableProps) {
  return (
    <BasePressable
      role="button"
      className={cn('min-h-11 active:opacity-60', props.disabled && 'opacity-50', className)}
      {...props}
    />
  )
}
