import { cn } from '@/shared/lib/cn'
import { useIsNarrowerThan } from '@/shared/lib/text-room'
import { Box } from '@/shared/ui/primitives'
import { Text } from '@/shared/ui/text'

const ROOMY_WIDTH = 350

/** A person's initial. It is an outline until they have joined, and after they have gone. */
export function Avatar({ name, outlined }: { name: string; outlined?: boolean }) {
  // On a small phone, or with large text, the name needs the room more.
  if (useIsNarrowerThan(ROOMY_WIDTH)) return null
  const [initial = '?'] = name.trim()
  return (
    <Box
      aria-hidden
      className={cn(
        'h-10 w-10 items-center justify-center rounded-full',
        outlined ? 'border border-dashed border-muted' : 'bg-tint',
      )}
    >
      <Text
        variant="strong"
        maxFontSizeMultiplier={1.3}
        className={outlined ? 'text-muted' : 'text-on-tint'}
      >
        {initial.toLocaleUpperCase()}
      </Text>
    </Box>
  )
}
