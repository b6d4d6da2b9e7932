import { errorSchema, queuedEditSchema, type QueuedEdit } from '@dueday/api'
import { z } from 'zod'
import type { AccountStorage } from './account-storage'

export const EDIT_PREFIX = 'edit:'

const entrySchema = z.object({
  /** Its `at` is by the server's clock, as well as the device knew it then. */
  edit: queuedEditSchema,
  /** By the device's own clock, and rising from each edit to the next. */
  madeAt: z.int(),
  /** The user's date when it was made. */
  on: z.string(),
  /** The bill's name then, for the message if the edit is refused. */
  subject: z.string().optional(),
  /** A refused edit is kept, and not sent, until the user retries or discards it. */
  refusal: errorSchema.optional(),
})
export type QueueEntry = z.output<typeof entrySchema>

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
      for (const [name, entry] of await storage.read(unknown, entrySchema)) {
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
