import { MAX_EXPENSES } from '@dueday/domain'
import { expect, test } from 'vitest'
import { accountPrefix, accountStorage } from './account-storage'
import { cacheStore } from './cache-store'
import { EMPTY_CACHE, MAX_KEPT_NOTIFICATIONS, withChanges } from './records'
import { memoryStorage } from './testing/memory-storage'
import { bill, idOf, inboxAlert, NOW, USER, withPayments } from './testing/samples'

const open = (storage) => cacheStore(accountStorage(storage, USER.id))
const keyOf = (name) => `${accountPrefix(USER.id)}cache:${name}`
const at = (cursor, from, changes) => ({ cursor, records: withChanges(from.records, changes) })
const saving = (...saved) => ({ expense: { saved, removed: [] } })
const TWO_BILLS = at(5, EMPTY_CACHE, saving(bill(1), bill(2)))

test('2,000 expenses with five years of payments and a full inbox fit a browser and Android', async () => {
  const paid = withPayments(bill(0, { name: 'N'.repeat(60) }), 60)
  const expenses = Array.from({ length: MAX_EXPENSES }, (_, n) => ({ ...paid, id: idOf(n) }))
  const alerts = Array.from({ length: 3000 }, (_, n) => inboxAlert(n))
  const cache = at(9, EMPTY_CACHE, {
    ...saving(...expenses),
    notification: { saved: alerts, removed: [] },
  })
  const storage = memoryStorage()
  storage.quota = 5_000_000

  await open(storage).save(cache)

  expect(Math.max(...[...storage.values.values()].map(({ length }) => length))).toBeLessThan(
    500_000,
  )
  const { records } = (await open(storage).load()).cache
  expect(records.expense.size).toBe(MAX_EXPENSES)
  expect(records.expense.get(idOf(1999))).toEqual(expenses[1999])
})

test('only the newest alerts are kept', () => {
  const saved = Array.from({ length: MAX_KEPT_NOTIFICATIONS + 2 }, (_, n) =>
    inboxAlert(n, { sentAt: new Date(NOW + n).toISOString() }),
  )
  const kept = withChanges(EMPTY_CACHE.records, { notification: { saved, removed: [] } })
  expect(saved.filter(({ id }) => !kept.notification.has(id))).toEqual(saved.slice(0, 2))
})

test('a change rewrites its own shard and the head, and no change writes nothing', async () => {
  const storage = memoryStorage()
  const store = open(storage)
  await store.save(TWO_BILLS)
  const written = []
  storage.beforeWrite = (key) => written.push(key)

  await store.save({ ...TWO_BILLS })
  await store.save(at(6, TWO_BILLS, saving(bill(2, { name: 'Gym' }))))

  expect(written).toEqual([keyOf('expense:2'), keyOf('head')])
})

test('an older shard written by a slower tab takes the cursor back to it', async () => {
  const storage = memoryStorage()
  const [fast, slow] = [open(storage), open(storage)]
  const renamed = at(8, TWO_BILLS, saving(bill(1, { name: 'Flat' })))
  await fast.save(renamed)
  await slow.save(TWO_BILLS)
  await fast.save(at(9, renamed, saving(bill(3))))

  expect(await open(storage).load()).toMatchObject({ cache: { cursor: 5 }, damaged: false })
})

test.each([
  '{"cursor":5,"ro',
  'null',
  '{"cursor":5,"rows":[7]}',
  '{"cursor":5,"rows":[[{},0,[],[],[],[]]]}',
])(
  'a shard damaged to %s is reported and fetched again, and the others still show',
  async (text) => {
    const storage = memoryStorage()
    await open(storage).save(TWO_BILLS)
    storage.values.set(keyOf('expense:1'), text)

    const { cache, damaged } = await open(storage).load()

    expect({ damaged, cursor: cache.cursor }).toEqual({ damaged: true, cursor: 0 })
    expect([...cache.records.expense.keys()]).toEqual([idOf(2)])
  },
)
