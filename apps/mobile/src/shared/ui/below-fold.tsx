import { useDeferredValue, type ReactNode } from 'react'

/** Draws its children just after the rest of the screen, which therefore opens sooner. */
export function BelowFold({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null
}
