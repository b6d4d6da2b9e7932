import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Modal } from 'react-native'
import { IconButton } from './icon-button'
import { Box } from './primitives'
import { SheetPanel } from './sheet-panel'
import { SheetScroll } from './sheet-scroll'
import { Text } from './text'
import { ToastHost } from './toast-host'

export type SheetProps = {
  open: boolean
  onClose: () => void
  title: string
  /** False where the content scrolls by itself. */
  scroll?: boolean
  children: ReactNode
  testID?: string
}

/** Its content exists only while it is open. Android's back button and Escape close it. */
export function Sheet(props: SheetProps) {
  return props.open ? <OpenSheet {...props} /> : null
}

function OpenSheet({ onClose, title, scroll = true, children, testID }: SheetProps) {
  const { t } = useTranslation('common')
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <SheetPanel onClose={onClose}>
        <Box testID={testID} className="shrink" onAccessibilityEscape={onClose}>
          <Box className="flex-row items-center gap-2 pb-2 pl-5 pr-3">
            <Text
              variant="heading"
              role="heading"
              aria-level={2}
              numberOfLines={3}
              maxFontSizeMultiplier={1.5}
              className="flex-1"
            >
              {title}
            </Text>
            <IconButton
              testID="sheet-close"
              icon="close"
              color="muted"
              label={t('close')}
              onPress={onClose}
            />
          </Box>
          {scroll ? (
            <SheetScroll>{children}</SheetScroll>
          ) : (
            <Box className="shrink gap-2 px-5 pb-3">{children}</Box>
          )}
        </Box>
      </SheetPanel>
      <ToastHost />
    </Modal>
  )
}
