import type { Db } from '../repository/database/database'
import { isOneOf } from '../repository/database/dialect'

/**
 * Where the bytes of attachments live. Each call gets the caller's connection or transaction, which
 * a store outside the database ignores. A transaction may run twice, so writes must bear repeating.
 */
export interface FileStore {
  put(db: Db, key: string, bytes: Buffer): Promise<void>
  get(db: Db, key: string): Promise<Buffer | undefined>
  remove(db: Db, keys: string[]): Promise<void>
}

/** Every API process sees the same files, and a file commits together with its record. */
export const databaseFileStore: FileStore = {
  async put(db, key, bytes) {
    await db.insertInto('storedFiles').values({ key, bytes }).execute()
  },
  async get(db, key) {
    const query = db.selectFrom('storedFiles').select('bytes').where('key', '=', key)
    return (await query.executeTakeFirst())?.bytes
  },
  async remove(db, keys) {
    await db
      .deleteFrom('storedFiles')
      .where(isOneOf(db, 'key', keys))
      .execute()
  },
}
