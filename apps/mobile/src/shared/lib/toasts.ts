import { useSyncExternalStore } from 'react'
import { AccessibilityInfo } from 'react-native'
import { errorMessage } from './error-message'
import { observable } from './observable'

const SHOWN_MS = 4000
const SHOWN_WITH_UNDO_MS = 8000

type ToastOptions = { onUndo?: () => unknown; failed?: boolean }

const current = observable<(ToastOptions & { message: string }) | undefined>(undefined)
let timer: ReturnType<typeof setTimeout> | undefined

function publish(toast: ReturnType<typeof current.get>) {
  clearTimeout(timer)
  current.set(toast)
}

export const dismissToast = () => publish(undefined)

/** Shows a short message in place of the one before. */
export function showToast(message: string, options: ToastOptions = {}) {
  publish({ message, ...options })
  timer = setTimeout(dismissToast, options.onUndo ? SHOWN_WITH_UNDO_MS : SHOWN_MS)
  AccessibilityInfo.announceForAccessibility(message)
}

export const showError = (error: unknown) => showToast(errorMessage(error), { failed: true })

export const useToast = () => useSyncExternalStore(current.subscribe, current.get)
