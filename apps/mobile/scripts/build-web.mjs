import { copyFileSync } from 'node:fs'
import { join } from 'node:path'
import { appDirectory, expo, resolve } from './expo.mjs'
import { writeServiceWorker } from './write-service-worker.mjs'

process.env.DUEDAY_WEB_BASE = '/app'
expo('export', '--platform', 'web')

// Skia's engine for the browser, which the charts fetch when they are first drawn.
copyFileSync(
  resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
  join(appDirectory, 'dist/canvaskit.wasm'),
)

writeServiceWorker(join(appDirectory, 'dist'))
