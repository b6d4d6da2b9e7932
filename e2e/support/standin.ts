import { randomUUID } from 'node:crypto'

// Answers are checked by the tests that read them.
// oxlint-disable-next-line typescript/no-explicit-any
type Json = any
type Call = (method: string, path: string, body?: unknown) => Promise<Json>

export type Account = { email: string; password: string; token: string; user: Json; call: Call }

const SEEDED_PASSWORD = 'standin-password'

export const newEmail = (role = 'owner') => `${role}-${randomUUID().slice(0, 8)}@standin.test`

/** A test's handle on the stand-in. `onChange` hears of calls that other tests would notice. */
export function standinClient(url: string, onChange: () => void) {
  const callAs =
    (token?: string): Call =>
    async (method, path, body) => {
      if (method !== 'GET' && /^\/standin\/(clock|faults)/.test(path)) onChange()
      const isJson = body !== undefined && !(body instanceof FormData)
      const response = await fetch(url + path, {
        method,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(isJson && { 'content-type': 'application/json' }),
        },
        body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
      })
      const text = await response.text()
      if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`)
      return text ? JSON.parse(text) : undefined
    }
  const call = callAs()

  async function mail(to: string): Promise<{ subject: string; text: string }[]> {
    return (await call('GET', `/standin/mail?to=${encodeURIComponent(to)}`)).items
  }

  async function latestCode(to: string) {
    const code = /\b\d{6}\b/.exec((await mail(to)).at(-1)?.text ?? '')
    if (!code) throw new Error(`The latest mail to ${to} has no code`)
    return code[0]
  }

  /** Makes an account through the API. Anything else in `options` goes to `PATCH /me`. */
  async function signUp(
    options: Record<string, unknown> & { email?: string; verified?: boolean } = {},
  ) {
    const { email = newEmail(), verified = false, ...profile } = options
    const password = 'correct horse battery'
    const { token } = await call('POST', '/auth/signup', { email, password })
    const asUser = callAs(token)
    if (verified) {
      await asUser('POST', '/auth/code', { email })
      await asUser('POST', '/auth/code', { email, code: await latestCode(email) })
    }
    const user = await asUser('PATCH', '/me', {
      timeZone: 'UTC',
      defaultCurrency: 'USD',
      ...profile,
    })
    return { email, password, token, user, call: asUser } satisfies Account
  }

  /** Enters an account that the stand-in or the demo made. */
  async function logIn(email: string): Promise<Account> {
    await call('POST', '/auth/code', { email })
    const { token, user } = await call('POST', '/auth/code', {
      email,
      code: await latestCode(email),
    })
    return { email, password: SEEDED_PASSWORD, token, user, call: callAs(token) }
  }

  return {
    url,
    logIn,
    call,
    mail,
    latestCode,
    signUp,
    moveClock: (to: string, options?: { downtime: boolean }) =>
      call('PUT', '/standin/clock', { to, ...options }),
    scriptCharges: (subscriptionId: string, next: string[]) =>
      call('PUT', `/standin/gateway/${subscriptionId}`, { next }),
    setFaults: (faults: { delayMs?: number; status?: number }) =>
      call('PUT', '/standin/faults', faults),
  }
}

export type Standin = ReturnType<typeof standinClient>
