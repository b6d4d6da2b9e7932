import { setImmediate as nextTurn } from 'node:timers/promises'
import { outageBehind } from '../../repository/database/failures'

const MAX_GROUP = 250

interface Caller<Item, Result> {
  item: Item
  resolve: (result: Result) => void
  reject: (error: unknown) => void
}

/**
 * Group commit: calls made while one group is being written are written together as the next, so
 * one sync to disk serves them all. `write` gives one result for each item, or none at all.
 */
export function inGroups<Item, Result>(write: (items: Item[]) => Promise<Result[] | void>) {
  const waiting: Caller<Item, Result>[] = []
  let isWriting = false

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

  async function drain(): Promise<void> {
    isWriting = true
    while (waiting.length > 0) {
      await nextTurn()
      await serve(waiting.splice(0, MAX_GROUP))
    }
    isWriting = false
  }

  return (item: Item) =>
    new Promise<Result>((resolve, reject) => {
      waiting.push({ item, resolve, reject })
      if (!isWriting) void drain()
    })
}
