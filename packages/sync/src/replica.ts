// A device's copy of one account: the server's records, and a queue of edits replayed over them.
// An edit is stored before it shows, and leaves the queue only once the records that hold its
// result are stored. A crash between the two sends it again, which the server ignores.
import type { SyncRequest, SyncResponse, User } from '@dueday/api'
import { localDate } from '@dueday/dates'
import { accountStorage, type KeyValueStorage } from './account-storage'
import { nextBatch } from './batch'
import { cacheStore } from './cache-store'
import { editQueue, type NewEdit, type QueueEntry } from './edit-queue'
import { inTurn } from './in-turn'
import { puller } from './pull'
import { EMPTY_CACHE, NO_RECORDS, withChanges, type Records } from './records'
import { openServerClock } from './server-clock'
import { replay } from './view'

export interface ReplicaOptions {
  /** As of sign-in. It serves until the cache holds a newer profile. */
  user: User
  storage: KeyValueStorage
  send: (request: SyncRequest) => Promise<SyncResponse>
  deviceNow: () => number
  newId: () => string
}

export interface ReplicaState {
  user: User
  records: Records
  /** False until the account's records have come from the server once. */
  loaded: boolean
  waiting: QueueEntry[]
  refused: QueueEntry[]
  trouble?: 'full' | 'damaged' | 'editDamaged'
}

/** An edit could not be stored, and so was not made. */
export class StoreFullError extends Error {}

export type Replica = Awaited<ReturnType<typeof openReplica>>

export async function openReplica({ user, send, deviceNow, newId, ...options }: ReplicaOptions) {
  const storage = accountStorage(options.storage, user.id)
  const stored = cacheStore(storage)
  const queue = editQueue(storage)
  const [opened, lostEdits, clock] = await Promise.all([
    stored.load().catch(() => ({ cache: EMPTY_CACHE, damaged: true })),
    // Every sync looks for stored edits again, and reports it if they still cannot be read.
    queue.adopt().catch(() => false),
    openServerClock(storage, deviceNow),
  ])
  const listeners = new Set<() => void>()
  const storing = inTurn()
  const syncing = inTurn()
  let { cache } = opened
  let trouble: ReplicaState['trouble'] = opened.damaged ? 'damaged' : undefined
  if (lostEdits) trouble = 'editDamaged'
  let closed = false
  let state: ReplicaState
  publish()

  function publish() {
    const waiting = queue.list().filter(({ refusal }) => !refusal)
    state = {
      user: cache.records.user.get(user.id) ?? user,
      records: replay(cache.records, waiting, state?.records ?? NO_RECORDS),
      loaded: cache.records.user.size > 0 || cache.records.expense.size > 0,
      waiting,
      refused: queue.list().filter(({ refusal }) => refusal),
      trouble,
    }
    for (const listener of listeners) listener()
  }

  /** Changes what is stored, one change at a time, and shows the result. */
  function update(change: () => Promise<unknown>) {
    return storing(async () => {
      if (closed) throw new Error('The store is closed')
      await change().finally(publish)
    })
  }

  async function saveCache() {
    try {
      await stored.save(cache)
      if (trouble !== 'editDamaged') trouble = undefined
    } catch {
      trouble = 'full'
    }
  }

  /** The queue comes before the cache, which the server can send again. */
  async function putEntry(entry: QueueEntry) {
    try {
      await queue.put(entry).catch(async () => {
        trouble = 'full'
        await stored.clear()
        await queue.put(entry)
      })
    } catch (cause) {
      throw new StoreFullError('No room for an edit', { cause })
    }
  }

  function enqueue(newEdit: NewEdit, subject?: string) {
    const last = state.waiting.at(-1)
    const at = Math.max(clock.now(), last?.edit.at ?? 0)
    return putEntry({
      edit: { ...newEdit, id: newId(), at, notBefore: clock.syncedAt() },
      madeAt: Math.max(deviceNow(), (last?.madeAt ?? 0) + 1),
      on: localDate(clock.now(), state.user.timeZone),
      subject,
    })
  }

  async function adoptEdits() {
    if (await queue.adopt()) trouble = 'editDamaged'
  }

  const pull = puller(async (cursor, edits) => {
    const sentAt = deviceNow()
    const page = await send({ cursor, sentAt: clock.corrected(sentAt), edits })
    await storing(async () => closed || clock.adjust(page.now, sentAt))
    return page
  })

  async function syncAll() {
    await update(adoptEdits)
    do {
      const batch = nextBatch(state.waiting)
      const edits = batch.map(({ edit, madeAt }) => ({ ...edit, at: clock.corrected(madeAt) }))
      const pulled = await pull(cache, edits)
      const refusals = new Map(pulled.refused.map(({ id, error }) => [id, error]))
      await update(async () => {
        cache = pulled.cache
        await saveCache()
        await queue.remove(batch.filter(({ edit }) => !refusals.has(edit.id)))
        for (const entry of batch) {
          const refusal = refusals.get(entry.edit.id)
          if (refusal) await putEntry({ ...entry, refusal })
        }
      })
    } while (state.waiting.length > 0)
  }

  return {
    now: clock.now,
    getState: () => state,

    subscribe(listener: () => void) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },

    /** Resolves once the edit is stored and shows. */
    edit: (edit: NewEdit, subject?: string) => update(() => enqueue(edit, subject)),
    /** Sends every waiting edit and brings every change. */
    sync: () => syncing(syncAll),
    /** Shows the edits that another tab has queued. */
    refresh: () => update(adoptEdits),

    /** Small values that the device keeps for this account, and can do without. */
    readNote: storage.readOne,
    writeNote: (name: string, value: unknown) =>
      storing(async () => closed || storage.write(name, value)).catch(() => {}),

    discard: (entry: QueueEntry) => update(() => queue.remove([entry])),
    retry: (entry: QueueEntry) =>
      update(async () => {
        await enqueue(entry.edit, entry.subject)
        await queue.remove([entry])
      }),
    dismissTrouble: () => update(async () => (trouble = undefined)),

    /** Shows a profile that the server has just returned, without waiting for a sync. */
    setUser: (saved: User) =>
      update(async () => {
        user = saved
        if (!state.loaded) return
        const records = withChanges(cache.records, { user: { saved: [saved], removed: [] } })
        cache = { ...cache, records }
        await saveCache()
      }),

    /** Ends all writing, and then removes the cache, or the queue and all else too. */
    close: (erase: 'nothing' | 'cache' | 'everything') =>
      storing(async () => {
        closed = true
        if (erase !== 'nothing') await (erase === 'cache' ? stored.clear() : storage.clear())
      }),
  }
}
