import Ionicons from '@expo/vector-icons/Ionicons'

export type IconName = keyof typeof Ionicons.glyphMap

export type GlyphProps = { name: IconName; size: number; color: string }

export function Glyph({ name, size, color }: GlyphProps) {
  // The fixed box keeps the layout still while the font loads.
  const box = { width: size, height: size, lineHeight: size }
  return <Ionicons aria-hidden name={name} size={size} color={color} style={box} />
}
