import { randomInt } from 'node:crypto'
import type { NewProfile, Session } from '@dueday/api'
import { HOUR_MS, MINUTE_MS } from '@dueday/dates'
import { deleteCode, replaceCode, spendTry } from '../../repository/codes'
import { deleteSessionsOf } from '../../repository/sessions'
import type { UserRow } from '../../repository/tables/accounts'
import { findUserByEmail, lockUser } from '../../repository/users'
import type { Context } from '../context'
import { refundUse, spendUses, type RateLimit } from '../rate-limit'
import { invalid, notFound } from '../refusal'
import { digest } from '../secrets'
import { texts } from '../texts'
import { transact, type Work } from '../work'
import { startSession } from './sessions'
import { changeUser, createUser } from './users'

const CODE_MINUTES = 10
const CODE_TRIES = 5

const CODE_REQUESTS: RateLimit = {
  name: 'code request',
  windowMs: HOUR_MS,
  perAccountAndClient: 6,
  perAccount: 20,
  perClient: 100,
}

const WRONG_CODES: RateLimit = {
  name: 'code',
  windowMs: HOUR_MS,
  perAccountAndClient: 15,
  perAccount: 50,
  perClient: 100,
}

export async function sendCode(context: Context, email: string, client: string): Promise<void> {
  await spendUses(context, CODE_REQUESTS, { account: email, client })
  const code = String(randomInt(1_000_000)).padStart(6, '0')
  await transact(context, async (work) => {
    const expiresAt = work.now + CODE_MINUTES * MINUTE_MS
    const hashes = { emailHash: digest(email), codeHash: digest(email + code) }
    await replaceCode(work.db, { ...hashes, triesLeft: CODE_TRIES, expiresAt })
    const text = texts.t('mail:code.text', { code, minutes: CODE_MINUTES })
    work.mail({ to: email, subject: texts.t('mail:code.subject'), text }, expiresAt)
  })
}

async function accountFor(work: Work, email: string, profile: NewProfile): Promise<UserRow> {
  const known =
    (await createUser(work, email, null, profile)) ?? (await findUserByEmail(work.db, email))
  const user = known && (await lockUser(work.db, known.id))
  if (!user) throw notFound('account')
  return user
}

async function signInVerified(work: Work, account: UserRow, callerId?: string): Promise<Session> {
  if (account.emailVerifiedAt !== null) return startSession(work, account, 'code')

  // Whoever registered the address never proved it, and may be someone else.
  const passwordRevoked = account.passwordHash !== null && callerId !== account.id
  if (passwordRevoked) await deleteSessionsOf(work.db, account.id)
  const user = await changeUser(work, account.id, {
    emailVerifiedAt: work.now,
    ...(passwordRevoked && { passwordHash: null, pushToken: null }),
  })
  if (user.deletionRequestedAt === null) {
    for (const hooks of work.context.hooks) await hooks.addressVerified?.(work, user)
  }
  return { ...(await startSession(work, user, 'code')), passwordRevoked }
}

/** Signs in or up, and verifies the address. `callerId` is the user whose session sent the code. */
export async function redeemCode(
  context: Context,
  { email, code, ...profile }: { email: string; code: string } & NewProfile,
  client: string,
  callerId?: string,
): Promise<Session> {
  await spendUses(context, WRONG_CODES, { account: email, client })
  const session = await transact(context, async (work) => {
    // A wrong code returns instead of throwing, so that its try is committed.
    if ((await spendTry(work.db, digest(email), work.now)) !== digest(email + code))
      return undefined
    await deleteCode(work.db, digest(email))
    return signInVerified(work, await accountFor(work, email, profile), callerId)
  })
  if (!session)
    throw invalid({ code: 'That code is wrong or has expired. Check it, or get a new one' })
  await refundUse(context, WRONG_CODES, { account: email, client })
  return session
}
