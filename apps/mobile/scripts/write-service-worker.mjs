import { createHash } from 'node:crypto'
import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join, sep } from 'node:path'

/** Adds `service-worker.js` to a web build. */
export function writeServiceWorker(dist) {
  const files = readdirSync(dist, { recursive: true })
    .map((path) => path.replaceAll(sep, '/'))
    .filter((path) => /^(?:_expo|assets)\/.*\.(?:js|css|ttf|png)$/.test(path))
    .sort()
  const id = createHash('sha256')
    .update(files.join() + readFileSync(join(dist, 'index.html')))
    .digest('hex')
  const worker = readFileSync(new URL('service-worker.js', import.meta.url))
  const build = JSON.stringify({ id, files })
  writeFileSync(join(dist, 'service-worker.js'), `const BUILD = ${build}\n${worker}`)
}
