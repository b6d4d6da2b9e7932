import { useState } from 'react'
import { showError } from './toasts'

/** Runs an action for a button: `busy` meanwhile, and a failure is shown as a toast. */
export function useAction(action: () => Promise<unknown>) {
  const [busy, setBusy] = useState(false)

  async function onPress() {
    setBusy(true)
    await action().catch(showError)
    setBusy(false)
  }

  return { busy, onPress }
}
