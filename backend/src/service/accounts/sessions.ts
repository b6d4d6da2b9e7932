import type { Session } from '@dueday/api'
import { DAY_MS, MINUTE_MS } from '@dueday/dates'
import { deleteSession, findSession, insertSession, touchSession } from '../../repository/sessions'
import type { UserRow } from '../../repository/tables/accounts'
import type { Context } from '../context'
import { logFailure } from '../health'
import { Refusal } from '../refusal'
import { digest, newToken } from '../secrets'
import type { Work } from '../work'
import { toUser } from './users'

const SESSION_LIFE_MS = 90 * DAY_MS
// Noting every use would turn each read into a write.
const NOTE_USE_EVERY_MS = MINUTE_MS

export interface SignedIn {
  user: UserRow
  tokenHash: string
  codeEnteredAt: number | null
}

export async function startSession(
  { db, now }: Work,
  user: UserRow,
  proof: 'password' | 'code',
): Promise<Session> {
  const token = newToken()
  const codeEnteredAt = proof === 'code' ? now : null
  await insertSession(db, {
    tokenHash: digest(token),
    userId: user.id,
    lastUsedAt: now,
    codeEnteredAt,
  })
  return { token, user: toUser(user) }
}

/** The refusal is returned, not thrown, because a route may also serve those not signed in. */
export async function checkSession(context: Context, token = ''): Promise<SignedIn | Refusal> {
  const tokenHash = digest(token)
  const now = context.clock.now()
  const found = await findSession(context.db, tokenHash)
  if (found?.id === null) {
    return new Refusal('unauthenticated', 'account_deleted', 'This account’s data was deleted')
  }
  if (!found || now - found.lastUsedAt >= SESSION_LIFE_MS) {
    return new Refusal('unauthenticated', 'unauthenticated', 'Sign in to continue')
  }
  if (now - found.lastUsedAt >= NOTE_USE_EVERY_MS) {
    // A read neither waits for the disk nor fails when it is full.
    void context
      .transaction((db) => touchSession(db, tokenHash, now))
      .catch((err: unknown) => logFailure(context, err, 'A session’s use was not noted'))
  }
  return { user: found, tokenHash, codeEnteredAt: found.codeEnteredAt }
}

export function endSession(context: Context, { tokenHash }: SignedIn): Promise<void> {
  return context.transaction((db) => deleteSession(db, tokenHash))
}
