// What a process is in the middle of, kept in a file so that it can still be read after a kill.
import { openSync, readFileSync, writeSync } from 'node:fs'
import { join } from 'node:path'

const FILE_BYTES = 200

const fileOf = (directory: string, pid?: number) => join(directory, `activity-${pid}`)

export function recordActivity(directory: string) {
  const file = openSync(fileOf(directory, process.pid), 'w')
  const running = new Map<string, number>()

  function count(name: string, step: number) {
    running.set(name, (running.get(name) ?? 0) + step)
    const names = [...running].flatMap(([other, times]) => (times > 0 ? other : []))
    writeSync(file, names.join().padEnd(FILE_BYTES), 0)
  }

  return <Result>(name: string, work: () => Promise<Result>) => {
    count(name, 1)
    return work().finally(() => count(name, -1))
  }
}

/** The names of the jobs whose batch is under way, and `transaction` while one is open. */
export function readActivity(directory: string, pid?: number): string[] {
  return readFileSync(fileOf(directory, pid), 'utf8').trim().split(',').filter(Boolean)
}
