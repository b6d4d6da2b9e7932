// The server runs in this process, so signals reach it.
import { buildWebApp, install } from './set-up.mjs'

install()
const { register } = await import('tsx/esm/api')
register()

const { loadSettings } = await import('../backend/src/settings.ts')
const settings = loadSettings()
buildWebApp()
const { serve } = await import('../backend/src/serve.ts')
await serve(settings)
