import { existsSync } from 'node:fs'
import { mkdir, mkdtemp, open, rename, rm } from 'node:fs/promises'
import { basename, dirname, join } from 'node:path'

export function requireFile(file: string): string {
  if (!existsSync(file)) throw new Error(`There is no Dueday database at ${file}`)
  return file
}

/** Gives `run` a path in a private folder whose name begins with `prefix`, and then removes it. */
export async function withScratchFile<Result>(
  prefix: string,
  run: (file: string) => Promise<Result>,
) {
  const folder = await mkdtemp(prefix)
  const remove = () => rm(folder, { recursive: true, force: true })
  return run(join(folder, basename(prefix))).finally(remove)
}

async function flush(file: string): Promise<void> {
  const handle = await open(file, 'r+')
  await handle.sync().finally(() => handle.close())
}

/** `file` appears whole or not at all, and never replaces another. */
export async function createWhole(file: string, write: (draft: string) => Promise<void>) {
  // SQLite would replay another database's log into the new file.
  const refuseExisting = () => {
    const taken = [file, `${file}-wal`].find(existsSync)
    if (taken) throw new Error(`${taken} already exists, and was left as it is`)
  }
  refuseExisting()
  await mkdir(dirname(file), { recursive: true })
  await withScratchFile(`${file}.unfinished-`, async (draft) => {
    await write(draft)
    await flush(draft)
    refuseExisting()
    await rename(draft, file)
  })
}
