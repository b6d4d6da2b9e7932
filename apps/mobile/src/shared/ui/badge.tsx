import { cn } from '@/shared/lib/cn'
import { Icon, type IconName } from './icon'
import { Box } from './primitives'
import { Text } from './text'
import { TONES, type Tone } from './tones'

type Props = { label: string; tone?: Tone; icon?: IconName; className?: string; testID?: string }

export function Badge({ label, tone = 'neutral', icon, className, testID }: Props) {
  const { ground, text, color } = TONES[tone]
  return (
    <Box
      testID={testID}
      className={cn(
        'flex-row items-center gap-1 self-start rounded-full px-2.5 py-1',
        ground,
        className,
      )}
    >
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="caption" className={cn('shrink font-semibold', text)}>
        {label}
      </Text>
    </Box>
  )
}
