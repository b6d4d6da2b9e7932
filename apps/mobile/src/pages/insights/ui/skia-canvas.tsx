import { Canvas, Group, Path } from '@shopify/react-native-skia'
import { useColors } from '@/shared/lib/use-colors'
import type { Drawing } from '../model/shapes'

export function SkiaCanvas({ width, height, origin = 0, shapes }: Drawing) {
  const colors = useColors()
  return (
    <Canvas style={{ width, height }}>
      <Group transform={[{ translateX: origin }, { translateY: origin }]}>
        {shapes.map(({ path, color }) => (
          <Path key={path + color} path={path} color={colors[color]} />
        ))}
      </Group>
    </Canvas>
  )
}
