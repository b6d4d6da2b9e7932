import { View, type ViewProps } from 'react-native'
import { cn } from '@/shared/lib/cn'

/** `rows` is for a card of `Row`s, which bring their own height. */
export function Card({ rows, className, ...props }: ViewProps & { rows?: boolean }) {
  return (
    <View
      className={cn('rounded-card bg-card px-4 shadow-soft', rows ? 'py-1.5' : 'py-4', className)}
      {...props}
    />
  )
}
