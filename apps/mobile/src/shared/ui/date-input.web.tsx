import { FIRST_DATE, LAST_DATE } from '@dueday/dates'
import { cn } from '@/shared/lib/cn'
import type { DateFieldProps } from './date-field'
import { frameClasses } from './field'

export function DateInput({ label, error, value, onChange, testID }: DateFieldProps) {
  return (
    <input
      type="date"
      data-testid={testID}
      aria-label={label}
      aria-invalid={Boolean(error)}
      min={FIRST_DATE}
      max={LAST_DATE}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      className={cn(
        frameClasses({ error }),
        'min-w-0 flex-1 px-3.5 font-sans text-base focus:border-primary',
        value ? 'text-ink' : 'text-muted',
      )}
    />
  )
}
