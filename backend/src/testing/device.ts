import { randomUUID } from 'node:crypto'
import type { SyncRequest, SyncResponse, User } from '@dueday/api'
import { currentFields, withPairedFields, type ExpenseFields } from '@dueday/domain'
import { openReplica, type Replica } from '@dueday/sync'
import { billFields, memoryStorage } from '@dueday/sync/testing'

interface Link {
  user: User
  now: () => number
  sync: (request: SyncRequest) => Promise<SyncResponse>
}

export type Network = 'up' | 'request-lost' | 'reply-lost' | 'sent-twice'

/** The app's own store and sync, with a clock, storage and network that a test controls. */
export async function openDevice(link: Link, clockError = 0) {
  const storage = memoryStorage()
  const exchanges: { request: SyncRequest; response: SyncResponse }[] = []
  let replica: Replica

  async function send(request: SyncRequest) {
    if (device.network === 'request-lost') throw new Error('The request was lost')
    if (device.network === 'sent-twice') await link.sync(request)
    const response = await link.sync(request)
    if (device.network === 'reply-lost') throw new Error('The reply was lost')
    exchanges.push({ request, response })
    return response
  }

  const device = {
    storage,
    exchanges,
    clockError,
    network: 'up' as Network,
    replica: () => replica,
    state: () => replica.getState(),
    expenses: () => replica.getState().records.expense,
    names: () => [...device.expenses().values()].map(({ name }) => name).sort(),
    sync: () => replica.sync(),

    async restart() {
      const deviceNow = () => link.now() + device.clockError
      replica = await openReplica({ user: link.user, storage, send, deviceNow, newId: randomUUID })
    },

    fields(expenseId: string) {
      const expense = device.expenses().get(expenseId)
      return expense && currentFields(expense, expense.addedOn)
    },

    async add(fields: Partial<ExpenseFields> = {}) {
      const expenseId = randomUUID()
      await replica.edit({ kind: 'create', expenseId, fields: billFields(fields) })
      return expenseId
    },

    /** Returns the fields that were queued. */
    async change(expenseId: string, changes: Partial<ExpenseFields>) {
      const expense = device.expenses().get(expenseId)
      if (!expense) throw new Error('This device does not have that expense')
      const fields = withPairedFields(expense, changes)
      await replica.edit({ kind: 'change', expenseId, fields })
      return fields
    },

    mark: (expenseId: string, dueDate: string, state: 'paid' | 'skipped' | 'due' = 'paid') =>
      replica.edit({ kind: 'mark', expenseId, dates: [{ dueDate, state }] }),

    remove: (expenseId: string) => replica.edit({ kind: 'delete', expenseId }),
  }
  await device.restart()
  return device
}
