import { useTranslation } from 'react-i18next'
import { dismissToast, showError, useToast } from '@/shared/lib/toasts'
import { useIsTopmost } from '@/shared/lib/use-is-topmost'
import { Icon } from './icon'
import { Pressable } from './pressable'
import { Box } from './primitives'
import { useTabBarInset } from './tab-screen'
import { Text } from './text'
import { useKeyboardHeight } from './use-keyboard-height'

/** The root has one and so has each sheet, which would cover the root's. The newest draws. */
export function ToastHost() {
  const { t } = useTranslation('common')
  const toast = useToast()
  const isTopmost = useIsTopmost()
  const bottom = useTabBarInset() + useKeyboardHeight()
  if (!toast || !isTopmost) return null

  async function handleUndo() {
    dismissToast()
    try {
      await toast?.onUndo?.()
    } catch (error) {
      showError(error)
    }
  }

  // Only Undo takes touches, so a toast never blocks what lies under it.
  return (
    <Box pointerEvents="box-none" className="absolute inset-x-4 items-center" style={{ bottom }}>
      <Box
        testID="toast"
        role="status"
        pointerEvents="box-none"
        className="slide-in max-w-md flex-row items-center rounded-2xl bg-ink shadow-raised"
      >
        <Box pointerEvents="none" className="shrink flex-row items-center gap-2 px-4 py-3">
          {toast.failed && <Icon name="alert-circle" size={20} color="page" />}
          <Text variant="label" className="shrink text-page">
            {toast.message}
          </Text>
        </Box>
        {toast.onUndo && (
          <Pressable testID="toast-undo" className="justify-center px-4" onPress={handleUndo}>
            <Text variant="strong" className="text-page underline">
              {t('undo')}
            </Text>
          </Pressable>
        )}
      </Box>
    </Box>
  )
}
