import { AppState } from 'react-native'

const WORK_MS = 8

/**
 * Resolves after `ms`, or at once when the app is out of sight: Android runs no timers there, iOS
 * soon stops the app, and a bill saved just before must still get its reminder.
 */
export function whileInSight(ms: number): Promise<void> {
  return new Promise((resolve) => {
    if (AppState.currentState === 'background') return resolve()
    const timer = setTimeout(end, ms)
    const leaving = AppState.addEventListener('change', end)

    function end() {
      clearTimeout(timer)
      leaving.remove()
      resolve()
    }
  })
}

/** A function to await between steps. It lets taps through whenever half a frame has been used. */
export function pauses(): () => Promise<void> {
  let resumedAt = performance.now()
  return async () => {
    if (performance.now() - resumedAt < WORK_MS) return
    await whileInSight(1)
    resumedAt = performance.now()
  }
}
