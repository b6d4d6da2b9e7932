import { deleteContentOf, orphanSessionsOf } from '../../repository/deletion'
import { changeUser, transactAs } from '../accounts/users'
import type { Context } from '../context'

/** Removes all that the user has, at once. Only the profile waits for the purge. */
export function requestDeletion(context: Context, userId: string): Promise<void> {
  return transactAs(context, userId, async (work, user) => {
    for (const hooks of context.hooks) await hooks.erase?.(work, user)
    await deleteContentOf(work.db, user)
    await orphanSessionsOf(work.db, userId)
    await changeUser(work, userId, {
      deletionRequestedAt: work.now,
      mode: 'personal',
      pushToken: null,
    })
  })
}
