import { expect } from 'vitest'
import type { Context } from '../service/context'
import { createStandin } from '../standin/standin'
import { openTestDatabase } from './database'

export const PASSWORD = 'correct horse battery'

/** Every answer must be exactly what its route declares, so no stray column can leak. */
function holdToContract(api: any) {
  api.setSerializerCompiler(({ schema }: any) => (answer: unknown) => {
    const text = JSON.stringify(answer)
    expect(schema.parse(JSON.parse(text))).toEqual(JSON.parse(text))
    return text
  })
}

/** The stand-in on a fresh database with its clock stopped at `now`, driven without a socket. */
export async function startServer(now = '2027-01-06T08:00:00Z', given: Partial<Context> = {}) {
  const { database, url: databaseUrl } = await openTestDatabase()
  const standin = await createStandin(database, Date.parse(now), given)
  holdToContract(standin.api)

  function client(token?: string, remoteAddress?: string) {
    async function send(method: any, url: string, payload?: any) {
      const headers = token ? { authorization: `Bearer ${token}` } : {}
      const response = await standin.api.inject({ method, url, payload, headers, remoteAddress })
      const isJson = String(response.headers['content-type']).includes('json')
      return {
        status: response.statusCode,
        body: (isJson ? response.json() : response.body) as any,
      }
    }
    const succeeding = (method: string) => async (url: string, payload?: any) => {
      const { status, body } = await send(method, url, payload)
      if (status >= 400) throw new Error(`${method} ${url}: ${status} ${JSON.stringify(body)}`)
      return body
    }
    return {
      /** Gives `{status, body}`. The verbs give the body, and throw on a refusal. */
      send,
      get: succeeding('GET'),
      post: succeeding('POST'),
      put: succeeding('PUT'),
      patch: succeeding('PATCH'),
      delete: succeeding('DELETE'),
      list: async (url: string): Promise<any[]> =>
        (await succeeding('GET')(`${url}${url.includes('?') ? '&' : '?'}limit=1000`)).items,
    }
  }

  const anonymous = client()
  const signedIn = ({ token, user }: any) => ({
    ...client(token),
    token,
    id: user.id,
    email: user.email,
  })
  const mailTo = (email: string) => standin.mails.filter(({ to }) => to === email)

  async function requestCode(email: string) {
    await anonymous.post('/auth/code', { email })
    return mailTo(email).at(-1)!.text.match(/\d{6}/)![0]
  }

  return {
    ...standin,
    databaseUrl,
    anonymous,
    client,
    mailTo,
    requestCode,
    /** With a password; the address stays unverified. */
    signUp: async (email = 'owner@example.test', profile = {}) =>
      signedIn(await anonymous.post('/auth/signup', { email, password: PASSWORD, ...profile })),
    /** With a code, which verifies the address. */
    signUpVerified: async (email = 'owner@example.test', profile = {}) =>
      signedIn(
        await anonymous.post('/auth/code', { email, code: await requestCode(email), ...profile }),
      ),
    moveClock: (to: string, options: { downtime?: boolean } = {}) =>
      anonymous.put('/standin/clock', { to, ...options }),
  }
}

export type TestServer = Awaited<ReturnType<typeof startServer>>

export const monthlyBill = (fields = {}) => ({
  name: 'Rent',
  amountMinor: 500_000,
  currency: 'USD',
  cycle: 'monthly',
  startDate: '2027-01-31',
  ...fields,
})
