import type { ReactNode } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Box } from './primitives'
import { Scroll } from './scroll'
import { Text } from './text'

const TAB_BAR_ROOM = 104

/** The space that content leaves under itself to stay clear of the floating tab bar. */
export const useTabBarInset = () => useSafeAreaInsets().bottom + TAB_BAR_ROOM

export type ScreenProps = {
  title: string
  /** Buttons at the end of the title's row. */
  actions?: ReactNode
  onRefresh?: () => Promise<unknown>
  /** False where the content is a list that scrolls by itself; it then gets no padding. */
  scroll?: boolean
  children: ReactNode
  testID?: string
}

export function TabScreen({
  title,
  actions,
  onRefresh,
  scroll = true,
  children,
  testID,
}: ScreenProps) {
  const paddingTop = useSafeAreaInsets().top
  const paddingBottom = useTabBarInset()
  const titleRow = (
    <Box className="min-h-16 flex-row items-center gap-1 pt-5">
      <Text variant="title" role="heading" numberOfLines={2} className="flex-1">
        {title}
      </Text>
      {actions}
    </Box>
  )

  return (
    <Box testID={testID} className="flex-1 bg-page" style={{ paddingTop }}>
      {scroll ? (
        <Scroll
          onRefresh={onRefresh}
          contentContainerClassName="grow gap-4 px-4"
          contentContainerStyle={{ paddingBottom }}
        >
          {titleRow}
          <Box className="grow gap-6">{children}</Box>
        </Scroll>
      ) : (
        <>
          <Box className="px-4 pb-4">{titleRow}</Box>
          <Box className="min-h-0 flex-1">{children}</Box>
        </>
      )}
    </Box>
  )
}
