import { cn } from '@/shared/lib/cn'
import { Pressable } from './pressable'
import { Box } from './primitives'
import { Text } from './text'

type Props = {
  label: string
  hint?: string
  value: boolean
  onChange: (value: boolean) => void
  disabled?: boolean
  testID?: string
}

/** The whole row is the switch, so it is one large target with one label. */
export function SwitchRow({ label, hint, value, onChange, disabled, testID }: Props) {
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      testID={testID}
      onPress={() => onChange(!value)}
      className="flex-row items-center gap-3 py-2"
    >
      <Box className="flex-1">
        <Text className="font-medium">{label}</Text>
        {hint ? <Text variant="muted">{hint}</Text> : null}
      </Box>
      <Box
        className={cn(
          'h-8 w-13 justify-center rounded-full border-2 px-0.5',
          value ? 'items-end border-primary bg-primary' : 'border-muted bg-subtle',
        )}
      >
        <Box
          className={cn('rounded-full', value ? 'h-6 w-6 bg-on-primary' : 'ml-1 h-4 w-4 bg-muted')}
        />
      </Box>
    </Pressable>
  )
}
