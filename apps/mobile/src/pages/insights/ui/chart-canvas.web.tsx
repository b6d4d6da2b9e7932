import { useColors } from '@/shared/lib/use-colors'
import type { Drawing } from '../model/shapes'

/** A browser draws SVG paths by itself, where Skia would first fetch 8 MB of WebAssembly. */
export function ChartCanvas({ width, height, origin = 0, shapes }: Drawing) {
  const colors = useColors()
  const viewBox = `${-origin} ${-origin} ${width} ${height}`
  return (
    <svg aria-hidden width={width} height={height} viewBox={viewBox}>
      {shapes.map(({ path, color, opacity }) => (
        <path key={path + color} d={path} fill={colors[color]} opacity={opacity} />
      ))}
    </svg>
  )
}
