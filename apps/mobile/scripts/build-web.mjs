import { join } from 'node:path'
import { appDirectory, expo } from './expo.mjs'
import { writeServiceWorker } from './write-service-worker.mjs'

process.env.DUEDAY_WEB_BASE = '/app'
expo('export', '--platform', 'web')

writeServiceWorker(join(appDirectory, 'dist'))
