import type { ColorToken } from '@dueday/tokens'
import { useColors } from '@/shared/lib/use-colors'
import { Box } from './primitives'

type Props = { label: string; value: number; max: number; color?: ColorToken; testID?: string }

export function ProgressBar({ label, value, max, color = 'primary', testID }: Props) {
  const percent = max > 0 ? Math.min(100, Math.max(0, Math.round((value / max) * 100))) : 0
  return (
    <Box
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      testID={testID}
      className="h-2.5 overflow-hidden rounded-full bg-subtle"
    >
      <Box
        testID={testID && `${testID}-fill`}
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: useColors()[color] }}
      />
    </Box>
  )
}
