import AsyncStorage from '@react-native-async-storage/async-storage'
import { useEffect, useState } from 'react'
import { showError } from '@/shared/lib/toasts'

const KEY = 'verify-offer-dismissed-by'

/** Remembers on this device that the user said "Not now". Until that is read, it counts as said. */
export function useDismissal(userId: string) {
  const [isDismissed, setIsDismissed] = useState(true)

  useEffect(() => {
    AsyncStorage.getItem(KEY).then((id) => setIsDismissed(id === userId), showError)
  }, [userId])

  function dismiss() {
    setIsDismissed(true)
    AsyncStorage.setItem(KEY, userId).catch(showError)
  }

  return { isDismissed, dismiss }
}
