import { fileURLToPath } from 'node:url'
import { startProcess } from '../../backend/src/testing/server-process'
import { bundle } from '../../scripts/bundle.mjs'

const inBackend = (path: string) => fileURLToPath(new URL(`../../backend/${path}`, import.meta.url))

// Tests start many stand-ins, and a bundle starts several times sooner than the sources.
const PROGRAM = inBackend(`dist/standin-${process.env.TEST_PARALLEL_INDEX ?? 0}/main.mjs`)
let bundled: Promise<void> | undefined

export type StandinProcess = { url: string; stop: () => Promise<unknown> }

/** Starts the stand-in on a free port, with its clock standing at `now`. */
export async function startStandin(now: string): Promise<StandinProcess> {
  await (bundled ??= bundle(inBackend('src/standin/main.ts'), PROGRAM))
  const { url, kill, child } = await startProcess(PROGRAM, { env: { STANDIN_NOW: now } })
  child.stderr?.pipe(process.stderr)
  return { url, stop: kill }
}
