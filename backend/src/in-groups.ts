import { setImmediate as nextTurn } from 'node:timers/promises'
import { outageBehind } from './repository/database/failures'

const MAX_GROUP = 250
const MAX_WRITERS = 3

interface Caller<Item, Result> {
  item: Item
  resolve: (result: Result) => void
  reject: (error: unknown) => void
}

/**
 * Group commit: calls made while one group is being written are written together as the next, so
 * one sync to disk serves them all. Only a full group is written beside another. `write` gives one
 * result for each item, or none at all.
 */
export function inGroups<Item, Result>(write: (items: Item[]) => Promise<Result[] | void>) {
  const waiting: Caller<Item, Result>[] = []
  let writers = 0

  async function serve(callers: Caller<Item, Result>[]): Promise<void> {
    try {
      const results = await write(callers.map(({ item }) => item))
      callers.forEach(({ resolve }, index) => resolve(results?.[index] as Result))
    } catch (error) {
      if (callers.length === 1 || outageBehind(error)) {
        return callers.forEach(({ reject }) => reject(error))
      }
      // Halving finds an item that cannot be written, so that it fails no other.
      await serve(callers.slice(0, callers.length >> 1))
      await serve(callers.slice(callers.length >> 1))
    }
  }

  const isWorthWriting = (otherWriters: number) => waiting.length >= (otherWriters ? MAX_GROUP : 1)

  async function drain(): Promise<void> {
    writers += 1
    await nextTurn()
    while (isWorthWriting(writers - 1)) {
      await serve(waiting.splice(0, MAX_GROUP))
      await nextTurn()
    }
    writers -= 1
  }

  return (item: Item) =>
    new Promise<Result>((resolve, reject) => {
      waiting.push({ item, resolve, reject })
      if (writers < MAX_WRITERS && isWorthWriting(writers)) void drain()
    })
}
