// `start.mjs server` or `start.mjs standin`. The server runs in this process, so signals reach it.
import { buildWebApp, install } from './set-up.mjs'

install()
const { register } = await import('tsx/esm/api')
register()

if (process.argv[2] === 'standin') {
  await import('../backend/src/standin/main.ts')
} else {
  const { loadSettings } = await import('../backend/src/settings.ts')
  const settings = loadSettings()
  buildWebApp()
  const { serve } = await import('../backend/src/serve.ts')
  await serve(settings)
}
