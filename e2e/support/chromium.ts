import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

/** `CHROMIUM_PATH`, else a Chromium on PATH, else nothing: Playwright then takes its own. */
export function findChromium(): string | undefined {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => ['chromium', 'chromium-browser'].map((name) => join(folder, name)))
  return process.env.CHROMIUM_PATH ?? onPath.find((path) => existsSync(path))
}
