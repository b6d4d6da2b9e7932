import { queuedEditSchema, type SyncRequest, type SyncResponse } from '@dueday/api'
import { editStamps } from '@dueday/sync'
import { findAppliedEdits, insertAppliedEdits } from '../../repository/applied-edits'
import type { UserRow } from '../../repository/tables/accounts'
import { transactAs } from '../accounts/users'
import { markRead } from '../alerts/inbox'
import type { Context } from '../context'
import { writeExpense } from '../expenses/write'
import { invalidInput, Refusal } from '../refusal'
import type { Work } from '../work'

type Stamps = ReturnType<typeof editStamps>

async function applyEdit(work: Work, user: UserRow, unchecked: unknown, stampOf: Stamps) {
  const { data: edit, error } = queuedEditSchema.safeParse(unchecked)
  if (error) throw invalidInput(error.issues)
  if (edit.kind === 'read') await markRead(work, user.id, edit.ids)
  else await writeExpense(work, user, edit.expenseId, edit, { editedAt: stampOf(edit) })
}

/** Applies a device's queued edits in order, each at most once, and returns those it refused. */
export async function pushEdits(
  context: Context,
  userId: string,
  { edits, sentAt }: SyncRequest,
): Promise<SyncResponse['refused']> {
  if (edits.length === 0) return []
  const stampOf = editStamps(sentAt, context.clock.now())
  return transactAs(context, userId, async (work, user) => {
    const ids = edits.map(({ id }) => id)
    const seen = await findAppliedEdits(work.db, userId, ids)
    const applied: string[] = []
    const refused: SyncResponse['refused'] = []
    for (const edit of edits) {
      if (seen.has(edit.id)) continue
      seen.add(edit.id)
      try {
        await applyEdit(work, user, edit, stampOf)
        applied.push(edit.id)
      } catch (error) {
        if (!(error instanceof Refusal)) throw error
        refused.push({ id: edit.id, error: error.toJSON() })
      }
    }
    await insertAppliedEdits(work.db, userId, applied)
    return refused
  })
}
