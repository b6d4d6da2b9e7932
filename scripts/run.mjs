// `run.mjs [--web] FILE [ARGUMENT…]` installs what is missing, then runs a TypeScript file.
// The file runs in this process, so signals reach it. `--web` builds the web app first.
import { resolve } from 'node:path'
import { pathToFileURL } from 'node:url'
import { buildWebApp, install } from './set-up.mjs'

const needsWebApp = process.argv[2] === '--web'
process.argv.splice(1, needsWebApp ? 2 : 1)

install()
if (needsWebApp) buildWebApp()
const { register } = await import('tsx/esm/api')
register()
await import(pathToFileURL(resolve(process.argv[1])).href)
