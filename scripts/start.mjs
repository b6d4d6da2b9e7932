// Runs the `dueday` command from a checkout, in this process so that signals reach it.
import { buildServer, buildWebApp, install } from './set-up.mjs'

install()
buildServer()
buildWebApp()
await import('../backend/dist/bin/dueday.mjs')
