import type { ColorToken } from '@dueday/tokens'
import { useColors } from '@/shared/lib/use-colors'
import { Glyph, type IconName } from './glyph'
import { Box } from './primitives'

export type { IconName }

type Props = { name: IconName; size?: number; color?: ColorToken }

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 22, color = 'ink' }: Props) {
  return <Glyph name={name} size={size} color={useColors()[color]} />
}

/** A coloured circle with an icon, as a row begins with. Without a colour it is tinted. */
export function IconCircle({ name, size = 40, color }: Props) {
  const backgroundColor = useColors()[color ?? 'tint']
  const isThemed = color && !color.startsWith('category-')
  return (
    <Box
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor }}
    >
      <Icon name={name} size={size / 2} color={isThemed ? 'card' : color ? 'white' : 'on-tint'} />
    </Box>
  )
}
