import type { ReactNode } from 'react'
import { cn } from '@/shared/lib/cn'
import { useIsCramped } from '@/shared/lib/use-is-cramped'
import { Icon, type IconName } from './icon'
import { Box } from './primitives'
import { Text } from './text'
import { TONES, type Tone } from './tones'

type Props = {
  message: string
  title?: string
  tone?: Tone
  icon?: IconName
  /** Buttons, drawn under the message. */
  children?: ReactNode
  testID?: string
}

/** A tinted box for something the user should know or act on. */
export function Notice({ message, title, tone = 'primary', icon, children, testID }: Props) {
  const { ground, text, color } = TONES[tone]
  const isTrouble = tone === 'danger' || tone === 'warning'
  const isCramped = useIsCramped()
  return (
    <Box
      testID={testID}
      role={tone === 'danger' ? 'alert' : undefined}
      className={cn('gap-3 rounded-2xl p-4', ground)}
    >
      <Box className="flex-row gap-3">
        {!isCramped && (
          <Icon name={icon ?? (isTrouble ? 'alert-circle' : 'information-circle')} color={color} />
        )}
        <Box className="flex-1 gap-0.5">
          {title ? (
            <Text variant="strong" className={text}>
              {title}
            </Text>
          ) : null}
          <Text className="text-sm">{message}</Text>
        </Box>
      </Box>
      {children}
    </Box>
  )
}
