import type { Href } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { goBack } from '@/shared/lib/go-back'
import { FormScroll } from './form-scroll'
import { IconButton } from './icon-button'
import { Box } from './primitives'
import type { ScreenProps } from './tab-screen'
import { Text } from './text'

type Props = ScreenProps & {
  /** The main action. It stays in view, above the keyboard too. */
  footer?: ReactNode
  /** Where Back leads when the screen was opened from a link. */
  backTo?: Href
}

export function StackScreen(props: Props) {
  const { title, actions, footer, backTo, onRefresh, scroll = true, children, testID } = props
  const { t } = useTranslation('common')
  const { top, bottom } = useSafeAreaInsets()
  const footerBar = footer ? (
    <Box className="gap-2 border-t border-subtle bg-page px-4 py-3">{footer}</Box>
  ) : null

  return (
    <Box
      testID={testID}
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingBottom: bottom }}
    >
      <Box className="min-h-15 flex-row items-center gap-1 p-2">
        <IconButton
          testID="back"
          icon="chevron-back"
          label={t('back')}
          onPress={() => goBack(backTo)}
        />
        <Text
          variant="heading"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
          className="flex-1"
        >
          {title}
        </Text>
        {actions}
      </Box>
      {scroll ? (
        <FormScroll footer={footerBar} onRefresh={onRefresh}>
          <Box className="grow gap-6 px-4 pb-6 pt-2">{children}</Box>
        </FormScroll>
      ) : (
        <>
          <Box className="min-h-0 flex-1">{children}</Box>
          {footerBar}
        </>
      )}
    </Box>
  )
}
