import type { ReactNode } from 'react'
import { cn } from '@/shared/lib/cn'
import { frameClasses, type FieldProps } from './field'
import { Icon, type IconName } from './icon'
import { Pressable } from './pressable'
import { Text } from './text'

type Props = Pick<FieldProps, 'label' | 'error' | 'testID'> & {
  text: string | undefined
  placeholder?: string
  leading?: ReactNode
  icon: IconName
  disabled?: boolean
  onPress: () => void
}

/** Looks like an input and opens a picker. */
export function PickerBox({ label, error, text, placeholder, leading, icon, ...props }: Props) {
  return (
    <Pressable
      aria-label={text ? `${label}: ${text}` : label}
      className={cn(frameClasses({ error }), 'grow gap-2 px-3.5 py-2')}
      {...props}
    >
      {leading}
      <Text className={cn('flex-1', !text && 'text-muted')}>{text ?? placeholder}</Text>
      <Icon name={icon} size={18} color="muted" />
    </Pressable>
  )
}
