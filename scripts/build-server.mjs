import { bundle } from './bundle.mjs'

// As deep as transport/web-app.ts, which finds the web build by a relative path.
await bundle('backend/src/cli.ts', 'backend/dist/bin/dueday.mjs')
