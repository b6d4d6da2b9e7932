import { observable } from '@/shared/lib/observable'

export type EndedBy = 'user' | 'expired' | 'deleted'

type SessionState = { status: 'loading' | 'signed-out' | 'signed-in'; endedBy?: EndedBy }

export const {
  get: getSessionState,
  set: setSessionState,
  subscribe: subscribeToSession,
} = observable<SessionState>({ status: 'loading' })
