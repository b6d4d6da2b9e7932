import { en } from '@dueday/i18n'
import createClient, { type Client } from 'openapi-fetch'
import type { paths } from './generated/paths'
import { REQUEST_TIMEOUT_MS } from './limits'
import { errorSchema, type ErrorBody } from './schemas/common'

export * from './limits'

export type ApiClient = Client<paths>

/** A failed call. Its message is written for the user. `status` is 0 where no answer came. */
export class ApiError extends Error {
  readonly status: number
  readonly code: string
  readonly fields: ErrorBody['fields']

  constructor(status: number, { code, message, fields }: ErrorBody) {
    super(message)
    this.name = 'ApiError'
    this.status = status
    this.code = code
    this.fields = fields
  }

  /** No answer came, or one came from a proxy that could not reach the server. */
  get isUnreachable(): boolean {
    return [0, 502, 503, 504].includes(this.status)
  }
}

const ownError = (status: number, code: keyof typeof en.sync.errors) =>
  new ApiError(status, { code, message: en.sync.errors[code] })

function refusal(status: number, body: unknown): ApiError {
  const { data } = errorSchema.safeParse(body)
  return data ? new ApiError(status, data) : ownError(status, 'unexpected_answer')
}

/** The time-out covers the reading of the body too. */
async function fetchInTime(request: Request): Promise<Response> {
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS)
  try {
    return await fetch(request, { signal })
  } catch {
    throw ownError(0, signal.aborted ? 'timeout' : 'unreachable')
  }
}

interface ClientOptions {
  baseUrl: string
  token: () => string | undefined
  /** The server no longer accepts the token that the request carried. */
  onUnauthorized?: (error: ApiError, token: string) => void
}

export function createApiClient({ baseUrl, token, onUnauthorized }: ClientOptions): ApiClient {
  const client = createClient<paths>({ baseUrl, fetch: fetchInTime })
  client.use({
    onRequest({ request }) {
      const bearer = token()
      if (!bearer || request.headers.has('Authorization')) return
      request.headers.set('Authorization', `Bearer ${bearer}`)
    },
    async onResponse({ request, response, schemaPath }) {
      // A wrong password or code says nothing about the session.
      if (response.status !== 401 || /^\/auth\/(?:login|code)$/.test(schemaPath)) return
      const error = refusal(401, await response.json().catch(() => null))
      const bearer = request.headers.get('Authorization')?.slice('Bearer '.length)
      if (bearer) onUnauthorized?.(error, bearer)
      throw error
    },
  })
  return client
}

/** The data of a call, or an `ApiError`. */
export async function unwrap<Data>(
  call: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await call.catch((cause: unknown) => {
    // The body was cut short, or came from something that is not the server, such as a hotel's Wi-Fi.
    throw cause instanceof ApiError ? cause : ownError(0, 'unreachable')
  })
  if (!response.ok) throw refusal(response.status, error)
  return data as Data
}
