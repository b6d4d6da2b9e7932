import type { Session } from '@dueday/api'
import { accountStorage, inTurn } from '@dueday/sync'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { api, authorize, queryClient } from '@/shared/api'
import { closeStore, currentReplica, openStore } from '@/shared/store'
import { eraseSecret, readSecret, writeSecret } from '../api/secret'
import { followTimeZone } from './follow-time-zone'
import { setSessionState, type EndedBy } from './session-state'

const changing = inTurn()
let current: Session | undefined

async function enter(session: Session) {
  current = session
  authorize({
    token: session.token,
    onRefused: ({ code }) => void end(session, code === 'account_deleted' ? 'deleted' : 'expired'),
  })
  await openStore(session.user, followTimeZone)
  setSessionState({ status: 'signed-in' })
}

async function leave(endedBy?: EndedBy) {
  current = undefined
  authorize(undefined)
  setSessionState({ status: 'signed-out', endedBy })
  // Waiting edits stay for this user's next sign-in, unless the account is gone.
  await closeStore(endedBy === 'deleted' ? 'everything' : 'cache')
  queryClient.clear()
}

function end(session: Session | undefined, endedBy: EndedBy) {
  return changing(async () => {
    if (session !== current) return
    await Promise.all([eraseSecret(), leave(endedBy)])
  })
}

async function storedSession(): Promise<Session | undefined> {
  try {
    const session: Session = JSON.parse((await readSecret()) ?? '')
    return session.token && session.user.id ? session : undefined
  } catch {
    return undefined
  }
}

/** Takes up the session that this device has stored, with no need of the network. */
export function restoreSession() {
  return changing(async () => {
    const stored = await storedSession()
    if (stored && stored.token === current?.token) return
    if (current || !stored) await leave()
    if (stored) await enter(stored)
  })
}

export function startSession({ token, user }: Session): Promise<void> {
  return changing(async () => {
    const sameUser = user.id === current?.user.id
    if (current) await (sameUser ? closeStore('nothing') : leave())
    if (user.deletionRequestedAt) await accountStorage(AsyncStorage, user.id).clear()
    await writeSecret(JSON.stringify({ token, user }))
    await enter({ token, user })
    await currentReplica()?.setUser(user)
  })
}

/** Works offline too. The token is then left to expire on the server. */
export async function signOut(endedBy: EndedBy = 'user'): Promise<void> {
  const headers = { Authorization: `Bearer ${current?.token}` }
  await end(current, endedBy)
  api.POST('/auth/logout', { headers }).catch(() => {})
}
