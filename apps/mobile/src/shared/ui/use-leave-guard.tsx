import { useNavigation } from 'expo-router'
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmSheet } from './confirm-sheet'

/**
 * Asks before a form with unsaved changes is left. Draw `leaveSheet` in the screen, and call
 * `allowLeave()` before navigating away after a save.
 */
export function useLeaveGuard(isDirty: boolean) {
  const { t } = useTranslation('common')
  const navigation = useNavigation()
  const [held, setHeld] = useState<NavigationAction>()
  const isAllowed = useRef(false)

  usePreventRemove(isDirty, ({ data }) => {
    if (isAllowed.current) navigation.dispatch(data.action)
    else setHeld(data.action)
  })

  const leaveSheet = (
    <ConfirmSheet
      testID="leave-sheet"
      open={held !== undefined}
      destructive
      title={t('leave.title')}
      message={t('leave.message')}
      confirmLabel={t('leave.discard')}
      cancelLabel={t('leave.stay')}
      onConfirm={() => held && navigation.dispatch(held)}
      onClose={() => setHeld(undefined)}
    />
  )

  function allowLeave() {
    isAllowed.current = true
  }

  return { leaveSheet, allowLeave }
}
