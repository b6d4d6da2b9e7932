import type { Shape } from './shapes'

/** The part of AsyncStorage that the store needs. No write of several keys is taken as atomic. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>
  setItem(key: string, value: string): Promise<void>
  multiRemove(keys: readonly string[]): Promise<void>
}

/** A release that changes what is stored raises this, and moves the old queue across. */
const STORE_VERSION = 1

export const accountPrefix = (userId: string) => `dueday:${STORE_VERSION}:${userId}:`

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    return undefined
  }
}

export type AccountStorage = ReturnType<typeof accountStorage>

/** One user's JSON values. A name that is absent is left out, and a damaged value is `undefined`. */
export function accountStorage(storage: KeyValueStorage, userId: string) {
  const prefix = accountPrefix(userId)
  const keysOf = (names: string[]) => names.map((name) => prefix + name)

  async function names(startingWith: string): Promise<string[]> {
    const keys = await storage.getAllKeys()
    return keys
      .filter((key) => key.startsWith(prefix + startingWith))
      .map((key) => key.slice(prefix.length))
  }

  async function read<Value>(wanted: string[], fits: Shape<Value>) {
    const values = new Map<string, Value | undefined>()
    if (wanted.length === 0) return values
    for (const [key, text] of await storage.multiGet(keysOf(wanted))) {
      if (text === null) continue
      const value = parseJson(text)
      values.set(key.slice(prefix.length), fits(value) ? value : undefined)
    }
    return values
  }

  async function remove(unwanted: string[]) {
    if (unwanted.length > 0) await storage.multiRemove(keysOf(unwanted))
  }

  return {
    names,
    read,
    remove,
    readOne: async <Value>(name: string, fits: Shape<Value>) =>
      (await read([name], fits)).get(name),
    write: (name: string, value: unknown) => storage.setItem(prefix + name, JSON.stringify(value)),
    clear: async (startingWith = '') => remove(await names(startingWith)),
  }
}
