import { readFileSync, renameSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { systemClock } from '../../backend/src/clock'

/** A running clock that every process of an installation reads from one file. */
export function sharedClock(directory: string) {
  const file = join(directory, 'clock')
  return {
    now: () => systemClock.now() + Number(readFileSync(file, 'utf8')),
    set(instant: number) {
      writeFileSync(`${file}.next`, String(instant - systemClock.now()))
      renameSync(`${file}.next`, file)
    },
  }
}
