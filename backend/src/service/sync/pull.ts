import type { RecordKind, SyncResponse } from '@dueday/api'
import { findCounter, listChanges } from '../../repository/changes'
import type { UserRow } from '../../repository/tables/accounts'
import type { Context } from '../context'

const CHANGES_PER_PULL = 1000

/** The present state of the records that changed after `cursor`. */
export async function pullChanges(
  context: Context,
  user: UserRow,
  cursor: number,
): Promise<Pick<SyncResponse, 'changes' | 'cursor' | 'more' | 'reset'>> {
  const found = await listChanges(context.db, user.id, cursor, CHANGES_PER_PULL + 1)
  // A cursor beyond the counter comes from before the database was restored from a backup.
  if (found.length === 0 && cursor > (await findCounter(context.db, user.id))) {
    return { ...(await pullChanges(context, user, 0)), reset: true }
  }
  const page = found.slice(0, CHANGES_PER_PULL)

  const idsByKind = new Map<RecordKind, string[]>()
  for (const { kind, recordId } of page) {
    const ids = idsByKind.get(kind) ?? []
    ids.push(recordId)
    idsByKind.set(kind, ids)
  }

  const changes: SyncResponse['changes'] = {}
  for (const [kind, ids] of idsByKind) {
    const saved = (await context.feeds[kind]?.(context, user, ids)) ?? []
    const present = new Set(saved.map(({ id }) => id))
    Object.assign(changes, { [kind]: { saved, removed: ids.filter((id) => !present.has(id)) } })
  }
  return { changes, cursor: page.at(-1)?.counter ?? cursor, more: found.length > page.length }
}
