import type { ReactNode } from 'react'
import { useIsCramped } from '@/shared/lib/use-is-cramped'
import { Icon } from './icon'
import { Pressable } from './pressable'
import { Box } from './primitives'
import { Text } from './text'

type Props = {
  title: string
  /** A string is drawn as the muted line. */
  subtitle?: ReactNode
  /** Decoration, left out where large text needs its room. */
  leading?: ReactNode
  /** A string is drawn as a semibold amount. */
  value?: ReactNode
  /** A control of its own, outside the row's pressable area. */
  action?: ReactNode
  chevron?: boolean
  disabled?: boolean
  onPress?: () => void
  testID?: string
}

const BODY = 'min-h-15 flex-1 flex-row items-center gap-3 py-2.5'
/** A longer amount would squeeze the title, so it goes under it, and grows less with large text. */
const LONGEST_BESIDE = 12

export function Row({ title, subtitle, leading, value, action, chevron, ...props }: Props) {
  const Body = props.onPress ? Pressable : Box
  const isCramped = useIsCramped()
  const isText = typeof value === 'string'
  const isLong = isText && value.length > LONGEST_BESIDE
  const isStacked = isCramped || isLong
  const shown =
    value &&
    (isText ? (
      <Text variant="strong" maxFontSizeMultiplier={isLong ? 1.4 : 2}>
        {value}
      </Text>
    ) : (
      value
    ))
  return (
    <Box className="flex-row items-center gap-2">
      <Body className={BODY} {...props}>
        {!isCramped && leading}
        <Box className="flex-1">
          <Text numberOfLines={isCramped ? 3 : 2} className="font-medium">
            {title}
          </Text>
          {typeof subtitle === 'string' ? <Text variant="muted">{subtitle}</Text> : subtitle}
          {shown && isStacked ? (
            <Box className="flex-row flex-wrap items-baseline gap-x-2">{shown}</Box>
          ) : null}
        </Box>
        {shown && !isStacked ? <Box className="max-w-[50%] items-end">{shown}</Box> : null}
        {chevron && <Icon name="chevron-forward" size={18} color="muted" />}
      </Body>
      {action}
    </Box>
  )
}
