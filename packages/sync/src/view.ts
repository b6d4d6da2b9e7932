import type { RecordKind, SyncedRecords } from '@dueday/api'
import { applyExpenseEdit, type Expense } from '@dueday/domain'
import type { QueueEntry } from './edit-queue'
import { RECORD_KINDS, type Records } from './records'

const lists = new WeakMap<object, unknown[]>()

/** The same array for as long as no record of that kind changes. */
export function listOf<Kind extends RecordKind>(records: Records, kind: Kind) {
  const byId = records[kind]
  if (!lists.has(byId)) lists.set(byId, [...byId.values()])
  return lists.get(byId) as SyncedRecords[Kind][]
}

const steps = new WeakMap<QueueEntry, { before: Expense | null; after: Expense | null }>()

function replayExpenses(server: Records['expense'], waiting: QueueEntry[]): Records['expense'] {
  let shown: Map<string, Expense> | undefined
  for (const entry of waiting) {
    const { edit, on } = entry
    if (edit.kind === 'read') continue
    shown ??= new Map(server)
    const before = shown.get(edit.expenseId) ?? null
    let step = steps.get(entry)
    if (step?.before !== before) {
      step = { before, after: applyExpenseEdit(edit.expenseId, before, edit, { at: edit.at, on }) }
      steps.set(entry, step)
    }
    if (step.after) shown.set(edit.expenseId, step.after)
    else shown.delete(edit.expenseId)
  }
  return shown ?? server
}

function replayReads(server: Records['notification'], waiting: QueueEntry[]) {
  const read = waiting
    .flatMap(({ edit }) => (edit.kind === 'read' ? edit.ids : []))
    .flatMap((id) => server.get(id) ?? [])
    .map((notification) => [notification.id, { ...notification, read: true }] as const)
  return read.length > 0 ? new Map([...server, ...read]) : server
}

function unlessSame<Value>(next: ReadonlyMap<string, Value>, last: ReadonlyMap<string, Value>) {
  if (next === last || next.size !== last.size) return next
  for (const [id, value] of next) if (last.get(id) !== value) return next
  return last
}

/** What the user sees: the server's records with the waiting edits replayed over them. */
export function replay(server: Records, waiting: QueueEntry[], last: Records): Records {
  const shown = {
    ...server,
    expense: unlessSame(replayExpenses(server.expense, waiting), last.expense),
    notification: replayReads(server.notification, waiting),
  }
  return RECORD_KINDS.every((kind) => shown[kind] === last[kind]) ? last : shown
}
