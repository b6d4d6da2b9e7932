import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createInterface } from 'node:readline'
import { fileURLToPath } from 'node:url'

const ROOT = fileURLToPath(new URL('../..', import.meta.url))

export type StandinProcess = { url: string; stop: () => Promise<unknown> }

/** Starts the stand-in on a free port, with its clock standing at `now`. */
export async function startStandin(now: string): Promise<StandinProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'backend/src/standin/main.ts'], {
    cwd: ROOT,
    env: { ...process.env, PORT: '0', STANDIN_NOW: now },
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  const exited = once(child, 'exit')
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /http:\/\/[\w.]+:\d+/.exec(line)
      if (address) resolve(address[0])
    })
    void exited.then(() => reject(new Error('The stand-in ended before it listened')))
  })
  return { url, stop: () => (child.kill('SIGKILL'), exited) }
}
