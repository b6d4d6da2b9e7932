// Records are stored in shards, by kind and by the last character of their id, so that a change
// rewrites little and no value nears Android's 2 MB. Each shard is whole as of the cursor that it
// names, and the head, written last, says which cursor it expects of each. If a crash or another
// tab left an older shard, the next sync starts from that shard's cursor and mends it.
import type { RecordKind } from '@dueday/api'
import type { Expense } from '@dueday/domain'
import type { AccountStorage } from './account-storage'
import { packExpense, unpackExpense, type PackedExpense } from './packed-expense'
import { EMPTY_CACHE, RECORD_KINDS, recordsOf, type Cache, type Records } from './records'
import { isInteger, isObject, shaped } from './shapes'

const PREFIX = 'cache:'
const HEAD = `${PREFIX}head`

type Head = { cursor: number; shards: Record<string, number> }
type Shard = { cursor: number; rows: unknown[] }

const isHead = shaped<Head>({ cursor: isInteger, shards: isObject })
const isShard = shaped<Shard>({ cursor: isInteger, rows: Array.isArray })

type Row = { id: string }

const shardName = (kind: RecordKind, id: string) => `${PREFIX}${kind}:${id.slice(-1)}`
const kindOf = (shard: string) => shard.split(':')[1] as RecordKind

function unpackRows(kind: RecordKind, rows: unknown[]): Row[] | undefined {
  try {
    const records = kind === 'expense' ? (rows as PackedExpense[]).map(unpackExpense) : rows
    return (records as Row[]).every(({ id }) => id) ? (records as Row[]) : undefined
  } catch {
    return undefined
  }
}

function changedShards(before: Records, after: Records): Set<string> {
  const names = new Set<string>()
  for (const kind of RECORD_KINDS.filter((each) => before[each] !== after[each])) {
    for (const id of [...before[kind].keys(), ...after[kind].keys()]) {
      if (before[kind].get(id) !== after[kind].get(id)) names.add(shardName(kind, id))
    }
  }
  return names
}

export function cacheStore(storage: AccountStorage) {
  let saved = EMPTY_CACHE
  let expected: Record<string, number> = {}
  const unwritten = new Set<string>()

  async function load(): Promise<{ cache: Cache; damaged: boolean }> {
    const heads = await storage.read([HEAD], isHead)
    const head = heads.get(HEAD)
    if (!head) return { cache: EMPTY_CACHE, damaged: heads.has(HEAD) }

    const shards = await storage.read(Object.keys(head.shards), isShard)
    expected = head.shards
    const byKind = new Map(RECORD_KINDS.map((kind) => [kind, new Map<string, Row>()]))
    let { cursor } = head
    let damaged = false
    for (const [name, expectedCursor] of Object.entries(expected)) {
      const shard = shards.get(name)
      const rows = shard && unpackRows(kindOf(name), shard.rows)
      const ofKind = byKind.get(kindOf(name))
      for (const row of rows ?? []) ofKind?.set(row.id, row)
      if (rows && shard.cursor === expectedCursor) continue
      cursor = rows ? Math.min(cursor, shard.cursor) : 0
      damaged ||= !rows && shards.has(name)
      unwritten.add(name)
    }
    saved = { cursor, records: recordsOf((kind) => byKind.get(kind) ?? new Map()) }
    return { cache: saved, damaged }
  }

  async function writeShard(name: string, { cursor, records }: Cache) {
    const kind = kindOf(name)
    const members = [...records[kind].values()].filter(({ id }) => shardName(kind, id) === name)
    const rows = kind === 'expense' ? (members as Expense[]).map(packExpense) : members
    expected[name] = cursor
    await storage.write(name, { cursor, rows })
    unwritten.delete(name)
  }

  /** Writes what fits, and throws if that was not all. The next call tries the rest again. */
  async function save(cache: Cache) {
    if (cache.cursor === saved.cursor && cache.records === saved.records && !unwritten.size) return
    for (const name of changedShards(saved.records, cache.records)) unwritten.add(name)
    saved = cache
    const writes = await Promise.allSettled([...unwritten].map((name) => writeShard(name, cache)))
    await storage.write(HEAD, { cursor: cache.cursor, shards: expected })
    for (const write of writes) if (write.status === 'rejected') throw write.reason
  }

  /** Gives up the room that the records take. The server still has them. */
  async function clear() {
    for (const name of Object.keys(expected)) unwritten.add(name)
    await storage.clear(PREFIX)
  }

  return { load, save, clear }
}
