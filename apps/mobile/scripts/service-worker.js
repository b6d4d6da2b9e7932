// Lets the web app start with no network. It keeps the files of one build, and never an API answer.
// `BUILD` is put before this text by write-service-worker.mjs.
/* global BUILD */
const CACHE = `dueday-${BUILD.id}`
const PAGE = self.registration.scope
const FILES = new Set(BUILD.files.map((file) => new URL(file, PAGE).href))
const PAGE_TIMEOUT_MS = 4000

async function keepBuild() {
  await (await caches.open(CACHE)).addAll([PAGE, ...FILES])
  await self.skipWaiting()
}

async function dropOtherBuilds() {
  const stale = (await caches.keys()).filter((name) => name.startsWith('dueday-') && name !== CACHE)
  await Promise.all(stale.map((name) => caches.delete(name)))
}

/** The server's page comes first, so that a new release shows at the next start. */
async function page(request) {
  const fresh = await fetch(request, { signal: AbortSignal.timeout(PAGE_TIMEOUT_MS) }).catch(
    () => null,
  )
  if (fresh && fresh.status < 500) return fresh
  return (await caches.match(PAGE)) ?? fresh ?? Response.error()
}

/** A file's name holds a hash of its content, so a kept copy is never stale. */
async function file(request) {
  return (await caches.match(request.url, { ignoreVary: true })) ?? fetch(request)
}

self.addEventListener('install', (event) => event.waitUntil(keepBuild()))
self.addEventListener('activate', (event) => event.waitUntil(dropOtherBuilds()))
self.addEventListener('fetch', (event) => {
  if (event.request.mode === 'navigate') event.respondWith(page(event.request))
  else if (FILES.has(event.request.url)) event.respondWith(file(event.request))
})
