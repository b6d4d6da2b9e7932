import type { NewProfile, ProfilePatch, User } from '@dueday/api'
import { DEFAULT_REMINDER_HOUR } from '@dueday/domain'
import { v7 as newId } from 'uuid'
import type { UserRow } from '../../repository/tables/accounts'
import { insertUser, lockUser, updateUser } from '../../repository/users'
import type { Context } from '../context'
import { noteOutage } from '../outages'
import { conflict, Refusal } from '../refusal'
import { transact, type Work } from '../work'

export function toUser(row: UserRow): User {
  return {
    id: row.id,
    email: row.email,
    emailVerified: row.emailVerifiedAt !== null,
    hasPassword: row.passwordHash !== null,
    displayName: row.displayName,
    mode: row.mode,
    defaultCurrency: row.defaultCurrency,
    reminderHour: row.reminderHour,
    timeZone: row.timeZone,
    pushToken: row.pushToken,
    deletionRequestedAt:
      row.deletionRequestedAt === null ? null : new Date(row.deletionRequestedAt).toISOString(),
    createdAt: new Date(row.createdAt).toISOString(),
  }
}

export function deletionPending(): Refusal {
  return conflict('deletion_pending', 'This account is being deleted, so nothing can be saved')
}

/** Returns undefined if the address has an account already. */
export async function createUser(
  work: Work,
  email: string,
  passwordHash: string | null,
  profile: NewProfile,
): Promise<UserRow | undefined> {
  const user: UserRow = {
    id: newId(),
    email,
    emailVerifiedAt: null,
    passwordHash,
    displayName: profile.displayName ?? [...email.replace(/@.*/, '')].slice(0, 60).join(''),
    mode: 'personal',
    defaultCurrency: profile.defaultCurrency ?? 'USD',
    reminderHour: DEFAULT_REMINDER_HOUR,
    timeZone: profile.timeZone ?? 'UTC',
    pushToken: null,
    deletionRequestedAt: null,
    createdAt: work.now,
  }
  if (!(await insertUser(work.db, user))) return undefined
  work.changed(user.id, 'user', user.id)
  return user
}

export function changeUser(work: Work, id: string, changes: Partial<UserRow>): Promise<UserRow> {
  work.changed(id, 'user', id)
  return updateUser(work.db, id, changes)
}

/** A transaction that holds the user's row: their writes take turns, and none follows a deletion. */
export function transactAs<Result>(
  context: Context,
  userId: string,
  run: (work: Work, user: UserRow) => Promise<Result>,
): Promise<Result> {
  return transact(context, async (work) => {
    const user = await lockUser(work.db, userId)
    if (user?.deletionRequestedAt !== null) throw deletionPending()
    return run(work, user)
  })
}

export async function updateProfile(context: Context, userId: string, patch: ProfilePatch) {
  const user = await transactAs(context, userId, async (work, before) => {
    if (Object.keys(patch).length === 0) return before
    const after = await changeUser(work, userId, patch)
    for (const hooks of context.hooks) await hooks.profileChanged?.(work, before, after)
    return after
  })
  if (patch.pushToken) {
    // The profile is saved, and the inbox fills whether or not push works.
    context.push
      .register(patch.pushToken, userId)
      .catch((err: unknown) => noteOutage(context, 'push', err))
  }
  return toUser(user)
}
