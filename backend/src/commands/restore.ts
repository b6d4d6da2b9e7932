import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { migrateFile, snapshotFile } from '../repository/transfer/sqlite-file'
import { sqliteFile, type Settings } from '../settings'
import { fillPostgres } from './copy'
import { createWhole, requireFile, withScratchFile } from './files'

export async function restore(settings: Settings, backup: string): Promise<void> {
  const { databaseUrl } = settings
  requireFile(backup)

  // The backup may be of an older release. It is its copy that is migrated.
  async function unpack(file: string) {
    snapshotFile(backup, file)
    await migrateFile(file)
  }

  if (databaseUrl) {
    await withScratchFile(join(tmpdir(), 'dueday-restore-'), async (file) => {
      await unpack(file)
      await fillPostgres(databaseUrl, file)
    })
  } else {
    await createWhole(sqliteFile(settings), unpack)
  }
  console.log(`Restored ${backup} into ${databaseUrl ? 'PostgreSQL' : settings.dataDirectory}`)
}
