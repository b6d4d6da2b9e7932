import type { ErrorBody, QueuedEdit } from '@dueday/api'
import type { AccountStorage } from './account-storage'
import { isInteger, isObject, isText, shaped } from './shapes'

export const EDIT_PREFIX = 'edit:'

export interface QueueEntry {
  /** Its `at` is by the server's clock, as well as the device knew it then. */
  edit: QueuedEdit
  /** By the device's own clock, and rising from each edit to the next. */
  madeAt: number
  /** The user's date when it was made. */
  on: string
  /** The bill's name then, for the message if the edit is refused. */
  subject?: string
  /** A refused edit is kept, and not sent, until the user retries or discards it. */
  refusal?: ErrorBody
}

/** Enough to replay it. Whether its values are allowed is for the server to say. */
function isEdit(edit: unknown): boolean {
  if (!isObject(edit) || !isText(edit.id) || !isInteger(edit.at)) return false
  if (edit.kind === 'read') return Array.isArray(edit.ids)
  if (edit.kind === 'mark') return Array.isArray(edit.dates)
  return edit.kind === 'delete' || isObject(edit.fields)
}

const isEntry = shaped<QueueEntry>({ edit: isEdit, madeAt: isInteger, on: isText })

type Unstamped<Edit> = Edit extends unknown ? Omit<Edit, 'id' | 'at' | 'notBefore'> : never
export type NewEdit = Unstamped<QueuedEdit>

const nameOf = ({ edit }: QueueEntry) => EDIT_PREFIX + edit.id

/** Each edit has a key of its own, so no crash and no other tab can overwrite one with another. */
export function editQueue(storage: AccountStorage) {
  const entries = new Map<string, QueueEntry>()
  let sorted: QueueEntry[] | undefined

  function keep(entry: QueueEntry) {
    entries.set(nameOf(entry), entry)
    sorted = undefined
  }

  return {
    list: () => (sorted ??= [...entries.values()].sort((a, b) => a.madeAt - b.madeAt)),

    /**
     * Takes in the edits of an earlier run or another tab, and says whether any was unreadable.
     * One that another tab has sent stays here until this tab has the server's answer too.
     */
    async adopt(): Promise<boolean> {
      const names = new Set(await storage.names(EDIT_PREFIX))
      for (const [name, { refusal }] of entries) {
        if (refusal && !names.has(name) && entries.delete(name)) sorted = undefined
      }
      const unknown = [...names].filter((name) => !entries.has(name))
      const unreadable: string[] = []
      for (const [name, entry] of await storage.read(unknown, isEntry)) {
        if (entry) keep(entry)
        else unreadable.push(name)
      }
      await storage.remove(unreadable)
      return unreadable.length > 0
    },

    async put(entry: QueueEntry) {
      await storage.write(nameOf(entry), entry)
      keep(entry)
    },

    async remove(done: QueueEntry[]) {
      await storage.remove(done.map(nameOf))
      for (const entry of done) if (entries.delete(nameOf(entry))) sorted = undefined
    },
  }
}
