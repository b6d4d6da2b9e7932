import { spawnSync } from 'node:child_process'
import { existsSync, openSync } from 'node:fs'
import { expect, test } from 'vitest'

const FULL_DISK = '/dev/full'

test.skipIf(!existsSync(FULL_DISK))('a log on a full disk does not end the process', () => {
  const script = `
    const { createLog } = await import('${new URL('log.ts', import.meta.url)}')
    const log = createLog()
    log.error('One')
    setImmediate(() => log.error('Two'))`
  const args = ['--import', 'tsx', '--input-type', 'module', '--eval', script]
  const { status } = spawnSync(process.execPath, args, {
    stdio: ['ignore', openSync(FULL_DISK, 'w')],
    timeout: 60_000,
    killSignal: 'SIGKILL',
  })
  expect(status).toBe(0)
})
