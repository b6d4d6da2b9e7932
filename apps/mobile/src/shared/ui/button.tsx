import { cn } from '@/shared/lib/cn'
import { useIsCramped } from '@/shared/lib/use-is-cramped'
import { Icon, type IconName } from './icon'
import { Pressable } from './pressable'
import type { PressableProps } from './primitives'
import { Spinner } from './spinner'
import { Text } from './text'

const VARIANTS = {
  primary: { ground: 'bg-primary', text: 'text-on-primary', color: 'on-primary' },
  secondary: { ground: 'bg-tint', text: 'text-on-tint', color: 'on-tint' },
  ghost: { ground: '', text: 'text-primary', color: 'primary' },
  danger: { ground: 'bg-danger', text: 'text-on-primary', color: 'on-primary' },
  'ghost-danger': { ground: '', text: 'text-danger', color: 'danger' },
} as const

type Props = Omit<PressableProps, 'children'> & {
  label: string
  variant?: keyof typeof VARIANTS
  icon?: IconName
  small?: boolean
  busy?: boolean
}

export function Button({ label, variant = 'primary', icon, small, busy, ...props }: Props) {
  const { ground, text, color } = VARIANTS[variant]
  const isCramped = useIsCramped()
  return (
    <Pressable
      aria-label={label}
      aria-busy={busy}
      {...props}
      disabled={props.disabled || busy}
      className={cn(
        'max-w-full flex-row items-center justify-center gap-2 rounded-control py-2',
        small ? 'min-w-11 px-3' : 'min-h-13 px-5',
        ground,
        busy && 'opacity-80',
        props.className,
      )}
    >
      {busy ? (
        <Spinner color={color} />
      ) : (
        icon && !isCramped && <Icon name={icon} size={18} color={color} />
      )}
      <Text variant="strong" className={cn('shrink text-center', small && 'text-sm', text)}>
        {label}
      </Text>
    </Pressable>
  )
}
