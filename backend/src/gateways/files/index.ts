// Yours to fill (insights): keep these two names.
import type { Database } from '../../repository/database/database'

export interface FileStore {
  database: Database
}

export function createLocalFileStore(database: Database): FileStore {
  return { database }
}
