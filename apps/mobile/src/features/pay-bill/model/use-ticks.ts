import { useCallback, useEffect, useState } from 'react'
import { showError } from '@/shared/lib/toasts'

const HOLD_MS = 700

type Ticks = { keys: string[]; saving: number }

const NONE: Ticks = { keys: [], saving: 0 }

/**
 * Keeps `live` as it was for a moment after a tick. Otherwise the next due date would slide under
 * the finger at once, and a double tap would pay that too.
 */
export function useTicks<Value>(live: Value) {
  const [ticks, setTicks] = useState(NONE)
  const [held, setHeld] = useState<Value>()
  const isHolding = ticks.keys.length > 0
  if (isHolding !== (held !== undefined)) setHeld(isHolding ? live : undefined)

  useEffect(() => {
    if (ticks === NONE || ticks.saving > 0) return undefined
    const timer = setTimeout(() => setTicks(NONE), HOLD_MS)
    return () => clearTimeout(timer)
  }, [ticks])

  const tick = useCallback(async (key: string, save: () => Promise<unknown>) => {
    setTicks(({ keys, saving }) => ({ keys: [...keys, key], saving: saving + 1 }))
    try {
      await save()
      setTicks(({ keys, saving }) => ({ keys, saving: saving - 1 }))
    } catch (error) {
      setTicks(({ keys, saving }) => ({
        keys: keys.filter((each) => each !== key),
        saving: saving - 1,
      }))
      showError(error)
    }
  }, [])

  return { shown: held ?? live, isTicked: (key: string) => ticks.keys.includes(key), tick }
}
