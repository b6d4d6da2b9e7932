import type { RecordKind, SyncedRecords, SyncResponse } from '@dueday/api'

export const MAX_KEPT_NOTIFICATIONS = 500

/** Never changed in place: a kind or a record that did not change keeps its identity. */
export type Records = { readonly [Kind in RecordKind]: ReadonlyMap<string, SyncedRecords[Kind]> }

/** The server's records as they stood at `cursor`. */
export interface Cache {
  cursor: number
  records: Records
}

export const NO_RECORDS: Records = {
  user: new Map(),
  expense: new Map(),
  notification: new Map(),
  split: new Map(),
  subscription: new Map(),
  budget: new Map(),
}

export const RECORD_KINDS = Object.keys(NO_RECORDS) as RecordKind[]

export function recordsOf(build: (kind: RecordKind) => ReadonlyMap<string, unknown>): Records {
  return Object.fromEntries(RECORD_KINDS.map((kind) => [kind, build(kind)])) as Records
}

export const EMPTY_CACHE: Cache = { cursor: 0, records: NO_RECORDS }

function withoutOldNotifications(records: Records): Records {
  if (records.notification.size <= MAX_KEPT_NOTIFICATIONS) return records
  const newest = [...records.notification]
    .sort(([, a], [, b]) => Date.parse(b.sentAt) - Date.parse(a.sentAt))
    .slice(0, MAX_KEPT_NOTIFICATIONS)
  return { ...records, notification: new Map(newest) }
}

export function withChanges(records: Records, changes: SyncResponse['changes']): Records {
  if (RECORD_KINDS.every((kind) => !changes[kind])) return records
  return withoutOldNotifications(
    recordsOf((kind) => {
      const change = changes[kind]
      if (!change) return records[kind]
      const changed = new Map<string, unknown>(records[kind])
      for (const id of change.removed) changed.delete(id)
      for (const record of change.saved) changed.set(record.id, record)
      return changed
    }),
  )
}
