import type { NewProfile, PasswordChange, Session, User } from '@dueday/api'
import { HOUR_MS, MINUTE_MS } from '@dueday/dates'
import { hash, verify } from '@node-rs/argon2'
import { deleteSessionsOf } from '../../repository/sessions'
import { findUserByEmail, lockUser } from '../../repository/users'
import type { Context } from '../context'
import { refundUse, spendUses, type Caller, type RateLimit } from '../rate-limit'
import { conflict, invalid, Refusal } from '../refusal'
import { transact } from '../work'
import { startSession, type SignedIn } from './sessions'
import { changeUser, createUser, toUser, transactAs } from './users'

const WRONG_PASSWORDS: RateLimit = {
  name: 'password',
  windowMs: 15 * MINUTE_MS,
  perAccountAndClient: 10,
  perAccount: 100,
  perClient: 100,
}

const SIGN_UPS: RateLimit = { ...WRONG_PASSWORDS, name: 'sign-up', perClient: 200 }

const CODE_VOUCHES_FOR_MS = HOUR_MS

interface Credentials {
  email: string
  password: string
}

const wrongCredentials = () =>
  new Refusal('unauthenticated', 'wrong_credentials', 'The email or the password is wrong')

// The library's default is argon2id, with 19 MiB and two passes.
async function isRight(context: Context, caller: Caller, password: string, stored?: string | null) {
  await spendUses(context, WRONG_PASSWORDS, caller)
  // With no password to check, the same work is done so that timing does not reveal it.
  const right = stored ? await verify(stored, password) : await hash(password).then(() => false)
  if (right) await refundUse(context, WRONG_PASSWORDS, caller)
  return right
}

export async function signUp(
  context: Context,
  { email, password, ...profile }: Credentials & NewProfile,
  client: string,
): Promise<Session> {
  await spendUses(context, SIGN_UPS, { account: email, client })
  const passwordHash = await hash(password)
  return transact(context, async (work) => {
    const user = await createUser(work, email, passwordHash, profile)
    if (user) return startSession(work, user, 'password')
    const message = 'This address has an account. Sign in, or use a one-time code'
    throw conflict('email_taken', message, { email: message })
  })
}

export async function logIn(
  context: Context,
  { email, password }: Credentials,
  client: string,
): Promise<Session> {
  const known = await findUserByEmail(context.db, email)
  const right = await isRight(context, { account: email, client }, password, known?.passwordHash)
  if (!known || !right) throw wrongCredentials()
  return transact(context, async (work) => {
    const user = await lockUser(work.db, known.id)
    // It may have been revoked while it was being checked.
    if (user?.passwordHash !== known.passwordHash) throw wrongCredentials()
    return startSession(work, user, 'password')
  })
}

/** Ends the account's other sessions. */
export async function changePassword(
  context: Context,
  { user, tokenHash, codeEnteredAt }: SignedIn,
  { password, currentPassword }: PasswordChange,
  client: string,
): Promise<User> {
  const vouched =
    codeEnteredAt !== null && context.clock.now() - codeEnteredAt < CODE_VOUCHES_FOR_MS
  const refusal = invalid({
    currentPassword: 'Enter your current password, or sign in with a code',
  })
  if (user.passwordHash !== null && !vouched) {
    const caller = { account: user.email, client }
    if (!currentPassword) throw refusal
    if (!(await isRight(context, caller, currentPassword, user.passwordHash))) throw refusal
  }
  const passwordHash = await hash(password)
  return transactAs(context, user.id, async (work, current) => {
    if (current.passwordHash !== user.passwordHash) throw refusal
    await deleteSessionsOf(work.db, user.id, tokenHash)
    return toUser(await changeUser(work, user.id, { passwordHash }))
  })
}
