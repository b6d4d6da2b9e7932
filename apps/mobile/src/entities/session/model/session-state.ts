export type EndedBy = 'user' | 'expired' | 'deleted'

type SessionState = { status: 'loading' | 'signed-out' | 'signed-in'; endedBy?: EndedBy }

let state: SessionState = { status: 'loading' }
const listeners = new Set<() => void>()

export const getSessionState = () => state

export function setSessionState(next: SessionState) {
  state = next
  listeners.forEach((listener) => listener())
}

export function subscribeToSession(listener: () => void) {
  listeners.add(listener)
  return () => void listeners.delete(listener)
}
