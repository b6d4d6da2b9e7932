import CODE_POINTS from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json'
import type { GlyphProps } from './glyph'

/** The font is loaded at the start, so no icon has to wait for it and be drawn a second time. */
export function Glyph({ name, size, color }: GlyphProps) {
  return (
    <span aria-hidden className="glyph" style={{ fontSize: size, color }}>
      {String.fromCodePoint(CODE_POINTS[name])}
    </span>
  )
}
