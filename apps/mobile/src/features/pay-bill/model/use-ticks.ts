import { useEffect, useState } from 'react'
import { showError } from '@/shared/lib/toasts'

const HOLD_MS = 700

type Held<Value> = { value: Value; ticked: string[]; pending: number }

/**
 * Keeps `live` as it was for a moment after a tick. Otherwise the next due date would slide under
 * the finger at once, and a double tap would pay that too.
 */
export function useTicks<Value>(live: Value) {
  const [held, setHeld] = useState<Held<Value>>()

  useEffect(() => {
    if (!held || held.pending > 0) return undefined
    const timer = setTimeout(() => setHeld(undefined), HOLD_MS)
    return () => clearTimeout(timer)
  }, [held])

  async function tick(key: string, save: () => Promise<unknown>) {
    setHeld(({ value, ticked, pending } = { value: live, ticked: [], pending: 0 }) => ({
      value,
      ticked: [...ticked, key],
      pending: pending + 1,
    }))
    let failed = false
    try {
      await save()
    } catch (error) {
      failed = true
      showError(error)
    }
    setHeld(
      (before) =>
        before && {
          value: before.value,
          ticked: before.ticked.filter((each) => !failed || each !== key),
          pending: before.pending - 1,
        },
    )
  }

  const isTicked = (key: string) => held?.ticked.includes(key) ?? false
  return { shown: held ? held.value : live, isTicked, tick }
}
