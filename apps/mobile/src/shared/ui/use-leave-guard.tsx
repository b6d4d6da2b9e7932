import { useFocusEffect, useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useCallback, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { goBack } from '@/shared/lib/go-back'
import { holdBrowserExits } from '@/shared/lib/hold-browser-exits'
import { ConfirmSheet } from './confirm-sheet'

/**
 * Asks before a form with unsaved changes is left. Draw `leaveSheet` in the screen, and call
 * `allowLeave()` before navigating away after a save.
 */
export function useLeaveGuard(isDirty: boolean) {
  const { t } = useTranslation('common')
  const navigation = useNavigation()
  const [held, setHeld] = useState<{ leave: () => void }>()
  const isAllowed = useRef(false)

  usePreventRemove(isDirty, ({ data }) => {
    const leave = () => navigation.dispatch(data.action)
    if (isAllowed.current) leave()
    else setHeld({ leave })
  })

  useFocusEffect(
    useCallback(() => {
      if (!isDirty) return undefined
      return holdBrowserExits(() => {
        if (!isAllowed.current) setHeld({ leave: goBack })
        return !isAllowed.current
      })
    }, [isDirty]),
  )

  function allowLeave() {
    isAllowed.current = true
  }

  function handleDiscard() {
    allowLeave()
    held?.leave()
  }

  const leaveSheet = (
    <ConfirmSheet
      testID="leave-sheet"
      open={held !== undefined}
      destructive
      title={t('leave.title')}
      message={t('leave.message')}
      confirmLabel={t('leave.discard')}
      cancelLabel={t('leave.stay')}
      onConfirm={handleDiscard}
      onClose={() => setHeld(undefined)}
    />
  )

  return { leaveSheet, allowLeave }
}
