import type { ColorToken } from '@dueday/tokens'
import { cn } from '@/shared/lib/cn'
import { Icon, type IconName } from './icon'
import { Pressable } from './pressable'
import type { PressableProps } from './primitives'

type Props = Omit<PressableProps, 'children'> & {
  icon: IconName
  label: string
  color?: ColorToken
}

export function IconButton({ icon, label, color, className, ...props }: Props) {
  return (
    <Pressable
      aria-label={label}
      className={cn('h-11 w-11 items-center justify-center rounded-full', className)}
      {...props}
    >
      <Icon name={icon} size={24} color={color} />
    </Pressable>
  )
}
