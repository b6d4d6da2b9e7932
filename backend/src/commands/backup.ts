import { openPostgres } from '../repository/database/postgres'
import { snapshotPostgres } from '../repository/transfer/from-postgres'
import { snapshotFile } from '../repository/transfer/sqlite-file'
import { sqliteFile, type Settings } from '../settings'
import { createWhole, requireFile } from './files'

/** A backup is a SQLite file, whichever database it is of. */
export async function backUp(settings: Settings, file: string): Promise<void> {
  await createWhole(file, async (draft) => {
    if (!settings.databaseUrl) return snapshotFile(requireFile(sqliteFile(settings)), draft)
    const { db } = openPostgres(settings.databaseUrl)
    await snapshotPostgres(db, draft).finally(() => db.destroy())
  })
  console.log(`Wrote ${file}`)
}
