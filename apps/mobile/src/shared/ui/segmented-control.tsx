import { cn } from '@/shared/lib/cn'
import { Pressable } from './pressable'
import { Box } from './primitives'
import { Text } from './text'

type Props<Value> = {
  /** Read out by screen readers; not drawn. */
  label: string
  options: readonly { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
  disabled?: boolean
  testID?: string
}

export function SegmentedControl<Value extends string | number>(props: Props<Value>) {
  const { label, options, value, onChange, disabled, testID } = props
  return (
    <Box
      role="radiogroup"
      aria-label={label}
      testID={testID}
      className="flex-row flex-wrap rounded-xl bg-subtle p-0.5"
    >
      {options.map((option) => {
        const selected = option.value === value
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={selected}
            disabled={disabled}
            testID={testID && `${testID}-${option.value}`}
            onPress={() => onChange(option.value)}
            className={cn(
              'max-w-full grow items-center justify-center rounded-control px-2',
              selected && 'bg-card shadow-soft',
            )}
          >
            <Text
              variant="label"
              className={cn('text-center', selected ? 'font-semibold text-primary' : 'text-muted')}
            >
              {option.label}
            </Text>
          </Pressable>
        )
      })}
    </Box>
  )
}
