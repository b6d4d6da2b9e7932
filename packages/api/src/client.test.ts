import { afterEach, expect, test, vi } from 'vitest'
import { createApiClient, unwrap } from './client'

const onUnauthorized = vi.fn()
const api = createApiClient({
  baseUrl: 'http://dueday.test',
  token: () => 'secret',
  onUnauthorized,
})
const answer = (status, body) => vi.stubGlobal('fetch', async () => new Response(body, { status }))
const failure = (call = api.GET('/me')) => unwrap(call).catch((error) => error)
const UNAUTHORIZED = JSON.stringify({ code: 'unauthorized', message: 'Sign in.' })

afterEach(() => {
  vi.unstubAllGlobals()
  vi.restoreAllMocks()
  onUnauthorized.mockClear()
})

test('a request is given up after 15 seconds', async () => {
  const timeout = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(AbortSignal.abort())
  vi.stubGlobal('fetch', async (_, { signal }) => signal.throwIfAborted())

  expect(await failure()).toMatchObject({ status: 0, code: 'timeout', isUnreachable: true })
  expect(timeout).toHaveBeenCalledWith(15_000)
})

test('a refusal keeps the server’s message and fields', async () => {
  const body = { code: 'invalid', message: 'Check the name.', fields: { name: 'Too long.' } }
  answer(422, JSON.stringify(body))
  expect(await failure()).toMatchObject({ status: 422, ...body, isUnreachable: false })
})

test.each([200, 502])(
  'a page from something else, with status %i, counts as unreachable',
  async (status) => {
    answer(status, '<html>Join our Wi-Fi</html>')
    expect(await failure()).toMatchObject({ isUnreachable: true })
  },
)

test('a 401 reports the token that was refused', async () => {
  answer(401, UNAUTHORIZED)
  const error = await failure()
  expect(onUnauthorized.mock.calls).toEqual([[error, 'secret']])
})

test('a wrong password does not end the session', async () => {
  answer(401, UNAUTHORIZED)
  expect(await failure(api.POST('/auth/login', { body: {} }))).toMatchObject({ status: 401 })
  expect(onUnauthorized).not.toHaveBeenCalled()
})
