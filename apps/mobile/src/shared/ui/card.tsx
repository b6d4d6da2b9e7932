import { cn } from '@/shared/lib/cn'
import { Box, type BoxProps } from './primitives'

/** `rows` is for a card of `Row`s, which bring their own height. */
export function Card({ rows, className, ...props }: BoxProps & { rows?: boolean }) {
  return (
    <Box
      className={cn('rounded-card bg-card px-4 shadow-soft', rows ? 'py-1.5' : 'py-4', className)}
      {...props}
    />
  )
}
