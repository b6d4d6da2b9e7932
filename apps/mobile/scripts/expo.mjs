import { execFileSync } from 'node:child_process'
import { createRequire } from 'node:module'
import { fileURLToPath } from 'node:url'

export const appDirectory = fileURLToPath(new URL('..', import.meta.url))
const { resolve } = createRequire(import.meta.url)

/** Runs Expo's command line with no account and no network. It throws if the command fails. */
export function expo(...args) {
  execFileSync(process.execPath, [resolve('expo/bin/cli'), ...args], {
    cwd: appDirectory,
    stdio: 'inherit',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  })
}
