import type { ReactNode } from 'react'
import { cn } from '@/shared/lib/cn'
import { Icon } from './icon'
import { Pressable } from './pressable'
import { Box } from './primitives'
import { Text } from './text'

export type Option<Value> = { value: Value; label: string; hint?: string; leading?: ReactNode }

type Props = {
  option: Option<string | number>
  chosen: boolean
  columns: 1 | 3
  onPress: () => void
}

export function OptionRow({ option, chosen, columns, onPress }: Props) {
  const inGrid = columns > 1
  return (
    <Pressable
      role="radio"
      aria-checked={chosen}
      testID={`option-${option.value}`}
      onPress={onPress}
      className={cn(
        'min-h-13 flex-row items-center gap-3 rounded-control px-3 py-1.5',
        inGrid ? 'w-[33.3%] px-1.5' : 'w-full',
        chosen && 'bg-tint',
      )}
    >
      {option.leading}
      <Box className="flex-1">
        <Text className={cn(inGrid && 'text-center', chosen && 'font-semibold text-on-tint')}>
          {option.label}
        </Text>
        {option.hint ? (
          <Text variant="muted" className={cn(chosen && 'text-on-tint')}>
            {option.hint}
          </Text>
        ) : null}
      </Box>
      {chosen && !inGrid && <Icon name="checkmark" color="on-tint" />}
    </Pressable>
  )
}
