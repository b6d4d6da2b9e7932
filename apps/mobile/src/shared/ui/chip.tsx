import { cn } from '@/shared/lib/cn'
import { Icon, type IconName } from './icon'
import { Pressable } from './pressable'
import { Box } from './primitives'
import { Text } from './text'

type Props = {
  label: string
  selected?: boolean
  icon?: IconName
  onPress: () => void
  testID?: string
}

export function Chip({ label, selected = false, icon, ...props }: Props) {
  const shownIcon = icon ?? (selected ? 'checkmark' : undefined)
  return (
    <Pressable role="checkbox" aria-checked={selected} className="justify-center" {...props}>
      <Box
        className={cn(
          'min-h-9 min-w-11 flex-row items-center gap-1.5 rounded-full border px-3.5',
          selected ? 'border-primary bg-tint' : 'border-border bg-card',
        )}
      >
        {shownIcon && <Icon name={shownIcon} size={16} color={selected ? 'on-tint' : 'muted'} />}
        <Text variant="label" className={cn(selected && 'font-semibold text-on-tint')}>
          {label}
        </Text>
      </Box>
    </Pressable>
  )
}
