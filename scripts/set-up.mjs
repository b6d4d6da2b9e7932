// The steps that `npm start`, `npm test` and CI share. This file runs before anything is installed.
import { spawnSync } from 'node:child_process'
import { createHash } from 'node:crypto'
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'

const root = fileURLToPath(new URL('..', import.meta.url))
const inRoot = (path) => join(root, path)
const exists = (path) => existsSync(inRoot(path))
const { packageManager } = JSON.parse(readFileSync(inRoot('package.json'), 'utf8'))

const NOT_SOURCE = /^(?:\..*|node_modules|dist|ios|android|uniwind-types\.d\.ts|.*\.tsbuildinfo)$/

/** Runs a command at the root, and ends this process if it fails. */
export function run(command, args, env = {}) {
  const { status } = spawnSync(command, args, {
    cwd: root,
    stdio: 'inherit',
    shell: process.platform === 'win32',
    env: { ...process.env, ...env },
  })
  if (status === 0) return
  console.error(`Failed: ${command} ${args.join(' ')}`)
  process.exit(status ?? 1)
}

function sourceFiles(path) {
  return readdirSync(inRoot(path), { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) => {
      const child = join(path, entry.name)
      return entry.isDirectory() ? sourceFiles(child) : [child]
    })
}

/** Skips a step whose inputs are as they were when it last left its mark. */
function whenChanged(mark, inputs, announcement, step) {
  const hash = createHash('sha256').update(process.versions.modules)
  for (const file of inputs) hash.update(file).update(readFileSync(inRoot(file)))
  const fingerprint = hash.digest('hex')
  if (exists(mark) && readFileSync(inRoot(mark), 'utf8') === fingerprint) return
  console.log(announcement)
  step()
  writeFileSync(inRoot(mark), fingerprint)
}

function checkNode() {
  const [major, minor, patch] = process.versions.node.split('.').map(Number)
  const least = { 20: 1904, 22: 1300, 24: 300 }[major] ?? (major > 24 ? 0 : Infinity)
  if (minor * 100 + patch >= least) return
  console.error(`Dueday needs Node 20.19.4, 22.13, 24.3 or later, and this is ${process.version}`)
  process.exit(1)
}

export function install() {
  checkNode()
  // An `npm install` here removes the workspaces' packages, and leaves this list of its own.
  const inputs = ['pnpm-lock.yaml', 'node_modules/.package-lock.json'].filter(exists)
  // The options of an npm command that is waiting for this one would otherwise be inherited.
  const env = { CI: 'true', npm_config_global: 'false', npm_config_dry_run: 'false' }
  whenChanged('node_modules/.installed', inputs, 'Installing packages…', () =>
    run('npx', ['--yes', packageManager, 'install', '--frozen-lockfile', '--prod=false'], env),
  )
}

export function buildWebApp() {
  const inputs = ['pnpm-lock.yaml', ...['apps/mobile', 'packages'].flatMap(sourceFiles)]
  whenChanged('apps/mobile/dist/.built', inputs, 'Building the web app…', () => {
    run('node', ['apps/mobile/scripts/build-web.mjs'])
    run('node', ['scripts/precompress.mjs', 'apps/mobile/dist'])
  })
}

export function buildServer() {
  const sources = ['backend/src', 'packages', 'scripts'].flatMap(sourceFiles)
  const inputs = ['package.json', 'pnpm-lock.yaml', ...sources]
  whenChanged('backend/dist/.built', inputs, 'Building the server…', () =>
    run('node', ['scripts/build-server.mjs']),
  )
}
