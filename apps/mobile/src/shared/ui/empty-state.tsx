import type { ReactNode } from 'react'
import { IconCircle, type IconName } from './icon'
import { Box } from './primitives'
import { Text } from './text'

type Props = {
  icon: IconName
  title: string
  message?: string
  /** The button that says what to do next. */
  children?: ReactNode
  testID?: string
}

export function EmptyState({ icon, title, message, children, testID }: Props) {
  return (
    <Box testID={testID} className="grow items-center justify-center gap-5 px-4 py-8">
      <IconCircle name={icon} size={72} />
      <Box className="max-w-full gap-1.5">
        <Text variant="heading" role="heading" aria-level={2} className="text-center">
          {title}
        </Text>
        {message ? <Text className="text-center text-muted">{message}</Text> : null}
      </Box>
      {children}
    </Box>
  )
}
