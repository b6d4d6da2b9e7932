import { execFileSync } from 'node:child_process'
import { mkdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { brotliDecompressSync, gunzipSync } from 'node:zlib'
import { expect, test } from 'vitest'
import { createContext } from '../create-context'
import { openTestDatabase } from '../testing/database'
import { scratchFolder } from '../testing/installation'
import { createApi } from './server'
import { serveWebApp } from './web-app'

const SCRIPT = 'console.log("Dueday");'.repeat(200)

async function serveBuild() {
  const root = scratchFolder()
  mkdirSync(join(root, '_expo'))
  writeFileSync(join(root, '_expo/entry-0f3a.js'), SCRIPT)
  writeFileSync(join(root, 'index.html'), '<title>Dueday</title>')
  writeFileSync(join(root, 'service-worker.js'), SCRIPT)
  execFileSync(process.execPath, ['scripts/precompress.mjs', root])
  const api = createApi(createContext((await openTestDatabase()).database), [])
  await serveWebApp(api, root)
  return (url: string, headers = {}) => api.inject({ url, headers })
}

test.each([
  ['gzip, deflate, br', 'br', brotliDecompressSync],
  ['gzip', 'gzip', gunzipSync],
  ['identity', undefined, (bytes: Buffer) => bytes],
])('a hashed file is kept for a year, and sent as %s allows', async (accepted, used, unpack) => {
  const get = await serveBuild()
  const { headers, rawPayload } = await get('/app/_expo/entry-0f3a.js', {
    'accept-encoding': accepted,
  })
  expect(headers['content-encoding']).toBe(used)
  expect(headers['content-type']).toContain('javascript')
  expect(headers.vary).toMatch(/accept-encoding/i)
  expect(headers['cache-control']).toBe('max-age=31536000, immutable')
  expect(String(unpack(rawPayload))).toBe(SCRIPT)
})

test.each(['/app', '/app/', '/app/join/1?token=secret', '/app/service-worker.js'])(
  '%s is fetched at every visit, and guarded',
  async (url) => {
    const get = await serveBuild()
    const { statusCode, headers } = await get(url, { 'accept-encoding': 'gzip, br' })
    expect([statusCode, headers.etag]).toEqual([200, undefined])
    expect(headers).toMatchObject({ 'cache-control': 'no-cache', 'referrer-policy': 'no-referrer' })
    expect(headers['content-security-policy']).toContain("frame-ancestors 'self'")
  },
)

test('a file of another release is missing, and not a page', async () => {
  const get = await serveBuild()
  const response = await get('/app/_expo/entry-9c1d.js')
  expect([response.statusCode, response.json().code]).toEqual([404, 'not_found'])
  expect(response.headers['cache-control']).toBe('no-cache')
})

test('the app’s policy stays off other routes, so that it can frame the checkout page', async () => {
  const get = await serveBuild()
  expect((await get('/checkout/1')).headers['content-security-policy'] ?? '').not.toContain('frame')
})
