import { Canvas, Group, Path } from '@shopify/react-native-skia'
import { useColors } from '@/shared/lib/use-colors'
import type { Drawing } from '../model/shapes'

export function ChartCanvas({ width, height, origin = 0, shapes }: Drawing) {
  const colors = useColors()
  return (
    <Canvas style={{ width, height }}>
      <Group transform={[{ translateX: origin }, { translateY: origin }]}>
        {shapes.map(({ path, color, opacity = 1 }) => (
          <Path key={path + color} path={path} color={colors[color]} opacity={opacity} />
        ))}
      </Group>
    </Canvas>
  )
}
