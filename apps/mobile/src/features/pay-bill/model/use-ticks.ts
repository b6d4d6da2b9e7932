import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react'
import { showError } from '@/shared/lib/toasts'

const HOLD_MS = 700

type Hold<Value> = { value: Value; keys: string[] }

/**
 * Keeps `live` as it was for a moment after a tick. Otherwise the next due date would slide under
 * the finger at once, and a double tap would pay that too.
 */
export function useTicks<Value>(live: Value) {
  const [hold, setHold] = useState<Hold<Value>>()
  const drawn = useRef(live)
  const saving = useRef(0)
  const release = useRef<ReturnType<typeof setTimeout>>(undefined)
  useLayoutEffect(() => void (drawn.current = live))
  useEffect(() => () => clearTimeout(release.current), [])

  const tick = useCallback(async (key: string, save: () => Promise<unknown>) => {
    const first: Hold<Value> = { value: drawn.current, keys: [] }
    setHold((held = first) => ({ ...held, keys: [...held.keys, key] }))
    clearTimeout(release.current)
    saving.current += 1
    await save().catch((error) => {
      setHold((held) => held && { ...held, keys: held.keys.filter((each) => each !== key) })
      showError(error)
    })
    saving.current -= 1
    if (saving.current === 0) release.current = setTimeout(() => setHold(undefined), HOLD_MS)
  }, [])

  const isTicked = useCallback((key: string) => !!hold?.keys.includes(key), [hold])
  return { shown: hold?.value ?? live, isTicked, tick }
}
