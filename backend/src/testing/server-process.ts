import { fork } from 'node:child_process'
import { once } from 'node:events'
import { createInterface } from 'node:readline'

const READY = /worker is running|(http:\/\/[\w.]+:\d+)/

interface ProcessOptions {
  env?: Record<string, string | undefined>
  args?: string[]
  /** Node's own options. A `.ts` entry is run through tsx. */
  execArgv?: string[]
}

/**
 * Starts a server or a worker on a free port, and resolves once it says that it is running. The
 * child has a message channel to this process, and is killed when this one ends.
 */
export async function startProcess(entry: string, options: ProcessOptions = {}) {
  const { env, args = [], execArgv = [] } = options
  const child = fork(entry, args, {
    execArgv: entry.endsWith('.ts') ? ['--import', 'tsx', ...execArgv] : execArgv,
    // An operator's own settings must not point a test at real data or real mail.
    env: { ...process.env, HOST: '', DATABASE_URL: '', SMTP_URL: '', PORT: '0', ...env },
    silent: true,
  })
  const killNow = () => child.kill('SIGKILL')
  process.setMaxListeners(0).on('exit', killNow)
  const exited = once(child, 'close').then(([code]): number | null => {
    process.off('exit', killNow)
    return code
  })

  const lines: string[] = []
  const url = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr].filter((stream) => stream !== null)) {
      createInterface(input).on('line', (line) => {
        lines.push(line)
        const ready = READY.exec(line)
        if (ready) resolve(ready[1] ?? '')
      })
    }
    void exited.then(() => reject(new Error(`${entry} ended at once:\n${lines.join('\n')}`)))
  })

  return {
    child,
    /** Empty for a worker. */
    url,
    /** All that it has printed. */
    lines,
    /** These three resolve to the exit code. */
    exited,
    stop: () => (child.kill('SIGTERM'), exited),
    kill: () => (killNow(), exited),
  }
}

export type ServerProcess = Awaited<ReturnType<typeof startProcess>>
