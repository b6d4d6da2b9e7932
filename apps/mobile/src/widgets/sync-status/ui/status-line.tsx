import { useState } from 'react'
import { cn } from '@/shared/lib/cn'
import { Icon, type IconName } from '@/shared/ui/icon'
import { Pressable } from '@/shared/ui/pressable'
import { Box } from '@/shared/ui/primitives'
import { Spinner } from '@/shared/ui/spinner'
import { Text } from '@/shared/ui/text'
import { TONES, type Tone } from '@/shared/ui/tones'

type Props = {
  tone: Tone
  icon: IconName
  message: string
  detail?: string
  action?: { label: string; onPress: () => unknown }
  testID: string
}

export function StatusLine({ tone, icon, message, detail, action, testID }: Props) {
  const { ground, text, color } = TONES[tone]
  const [busy, setBusy] = useState(false)

  async function handlePress() {
    setBusy(true)
    await action?.onPress()
    setBusy(false)
  }

  return (
    <Box testID={testID} className={cn('min-h-11 flex-row items-center gap-2 pl-4 pr-1', ground)}>
      <Icon name={icon} size={18} color={color} />
      <Box aria-live="polite" className="flex-1 flex-row flex-wrap items-baseline gap-x-2 py-1">
        <Text variant="strong" className="shrink text-sm">
          {message}
        </Text>
        {detail ? (
          <Text testID={`${testID}-detail`} className="text-sm">
            {detail}
          </Text>
        ) : null}
      </Box>
      {action ? (
        <Pressable
          testID={`${testID}-action`}
          aria-label={action.label}
          aria-busy={busy}
          className="min-w-16 items-center justify-center px-3"
          onPress={handlePress}
        >
          {busy ? (
            <Spinner color={color} />
          ) : (
            <Text variant="strong" className={cn('text-sm', text)}>
              {action.label}
            </Text>
          )}
        </Pressable>
      ) : null}
    </Box>
  )
}
