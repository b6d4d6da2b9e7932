import { expect, test, vi } from 'vitest'
import { openReplica } from '.'
import { billFields, idOf, memoryStorage, NOW, USER } from './testing'

function open(storage, send = vi.fn()) {
  return openReplica({ user: USER, storage, send, deviceNow: () => NOW, newId: () => idOf(9) })
}

test('opens while storage refuses every read, and sends the stored edits once it answers', async () => {
  const storage = memoryStorage()
  await (await open(storage)).edit({ kind: 'create', expenseId: idOf(1), fields: billFields() })
  const reads = vi.spyOn(storage, 'multiGet').mockRejectedValue(new Error('Row too big'))
  const send = vi.fn(async () => ({ now: NOW, refused: [], changes: {}, cursor: 1, more: false }))

  const replica = await open(storage, send)
  expect(replica.getState()).toMatchObject({ loaded: false, trouble: 'damaged' })
  await expect(replica.sync()).rejects.toThrow('Row too big')

  reads.mockRestore()
  await replica.sync()
  expect(send.mock.calls).toMatchObject([[{ cursor: 0, edits: [{ expenseId: idOf(1) }] }]])
  expect(replica.getState().trouble).toBeUndefined()
})
