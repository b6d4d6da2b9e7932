import type { User } from '@dueday/api'
import { useState, useSyncExternalStore } from 'react'
import { useStore } from '@/shared/store'
import { getSessionState, subscribeToSession } from './session-state'

export function useSession() {
  const session = useSyncExternalStore(subscribeToSession, getSessionState)
  return { ...session, user: useStore(({ user }) => user) }
}

/** For screens behind the sign-in. One that outlives the session by a frame keeps its user. */
export function useUser(): User {
  const user = useStore((state) => state.user)
  const [lastUser, setLastUser] = useState(user)
  if (user && user !== lastUser) setLastUser(user)
  if (!lastUser) throw new Error('Nobody is signed in')
  return user ?? lastUser
}

/** Edits to bills that only this device has. */
export function useUnsyncedCount(): number {
  return useStore(({ waiting = [] }) => waiting.filter(({ edit }) => edit.kind !== 'read').length)
}
