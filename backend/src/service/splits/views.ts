import { viewFor, type Split, type SplitView } from '@dueday/domain'
import type { Db } from '../../repository/database/database'
import { findSplitsOf } from '../../repository/splits'
import type { Context } from '../context'

export function invitationLink({ publicUrl }: Context, splitId: string, token: string): string {
  return `${publicUrl}/app/join/${splitId}?token=${token}`
}

/** Every answer and every sync is made from these, so what a view leaves out can't leak. */
export function viewsFor(context: Context, splits: Split[], userId: string): SplitView[] {
  const inviting = {
    linkFor: (splitId: string, token: string) => invitationLink(context, splitId, token),
    mailsInvitations: context.mailer.reachesPeople,
  }
  return splits.flatMap((split) => viewFor(split, userId, inviting) ?? [])
}

/** A user's splits as their phone holds them. Give it a `Work`, or `{context, db: context.db}`. */
export async function loadSplitViews(
  { context, db }: { context: Context; db: Db },
  userId: string,
) {
  return viewsFor(context, await findSplitsOf(db, userId), userId)
}
