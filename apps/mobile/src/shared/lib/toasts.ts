import { useSyncExternalStore } from 'react'
import { AccessibilityInfo } from 'react-native'
import { errorMessage } from './error-message'

const SHOWN_MS = 4000
const SHOWN_WITH_UNDO_MS = 8000

type ToastOptions = { onUndo?: () => unknown; failed?: boolean }

let current: (ToastOptions & { message: string }) | undefined
let timer: ReturnType<typeof setTimeout> | undefined
const listeners = new Set<() => void>()

function publish(toast: typeof current) {
  clearTimeout(timer)
  current = toast
  listeners.forEach((listener) => listener())
}

function subscribe(listener: () => void) {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

export const dismissToast = () => publish(undefined)

/** Shows a short message in place of the one before. */
export function showToast(message: string, options: ToastOptions = {}) {
  publish({ message, ...options })
  timer = setTimeout(dismissToast, options.onUndo ? SHOWN_WITH_UNDO_MS : SHOWN_MS)
  AccessibilityInfo.announceForAccessibility(message)
}

export const showError = (error: unknown) => showToast(errorMessage(error), { failed: true })

export const useToast = () => useSyncExternalStore(subscribe, () => current)
