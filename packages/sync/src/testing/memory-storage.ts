import type { KeyValueStorage } from '../account-storage'

/** Storage that counts characters against a quota, as a browser does. */
export function memoryStorage(initial: Record<string, string> = {}) {
  const values = new Map(Object.entries(initial))
  const storage = {
    values,
    quota: Infinity,
    /** Called before each change. It throws to stand for a crash. */
    beforeWrite: (_key: string) => {},
    size: () => [...values].reduce((sum, [key, value]) => sum + key.length + value.length, 0),
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys: readonly string[]) =>
      keys.map((key) => [key, values.get(key) ?? null] as const),
    async setItem(key: string, value: string) {
      storage.beforeWrite(key)
      const growth = value.length - (values.get(key)?.length ?? -key.length)
      if (growth > 0 && storage.size() + growth > storage.quota) throw new Error('Quota exceeded')
      values.set(key, value)
    },
    async multiRemove(keys: readonly string[]) {
      for (const key of keys) {
        storage.beforeWrite(key)
        values.delete(key)
      }
    },
  }
  return storage satisfies KeyValueStorage
}
