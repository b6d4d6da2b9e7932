import type { ReactNode } from 'react'
import { Box } from './primitives'
import { Text } from './text'

type Props = { title: string; action?: ReactNode; children: ReactNode; testID?: string }

export function Section({ title, action, children, testID }: Props) {
  return (
    <Box testID={testID} className="gap-3">
      <Box className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
        <Text variant="heading" role="heading" aria-level={2} className="shrink">
          {title}
        </Text>
        {action ? <Box className="-my-2 -mr-3 max-w-full">{action}</Box> : null}
      </Box>
      {children}
    </Box>
  )
}
