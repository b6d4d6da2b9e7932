import type { ReactNode } from 'react'
import { cn } from '@/shared/lib/cn'
import { Box } from './primitives'
import { Text } from './text'

export type FieldProps = {
  label: string
  error?: string
  hint?: string
  className?: string
  testID?: string
}

/** The label above a control, and its error or hint below. */
export function Field(props: FieldProps & { children: ReactNode }) {
  const { label, error, hint, className, testID, children } = props
  return (
    <Box className={cn('gap-1.5', className)}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" testID={testID && `${testID}-error`} className="text-sm text-danger">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="muted" testID={testID && `${testID}-hint`}>
          {hint}
        </Text>
      ) : null}
    </Box>
  )
}

/** The classes of the box around an input. */
export const frameClasses = (state: { error?: string; focused?: boolean }) =>
  cn(
    'min-h-13 flex-row items-center rounded-control border border-border bg-card',
    state.focused && 'border-primary',
    state.error && 'border-danger',
  )
