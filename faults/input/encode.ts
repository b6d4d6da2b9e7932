import { Raw } from './bad-values'
import type { Route } from './contract'

const BOUNDARY = 'boundary'

function toJson(value: unknown): string | undefined {
  const raws: string[] = []
  return JSON.stringify(value, (_key, part) =>
    part instanceof Raw ? `raw-${raws.push(part.text) - 1}` : part,
  )?.replace(/"raw-(\d+)"/g, (_match, index) => raws[index] ?? '')
}

const toText = (value: unknown) => (typeof value === 'string' ? value : (toJson(value) ?? ''))

/** Half of a surrogate pair becomes bytes that are not UTF-8. */
const escaped = (value: unknown) =>
  toText(value)
    .split(/\p{Cs}/u)
    .map(encodeURIComponent)
    .join('%ED%A0%80')

function toForm(fields: unknown): string {
  if (fields?.constructor !== Object) return toText(fields)
  const given = Object.entries(fields).filter(([, value]) => value !== undefined)
  return given.map(([name, value]) => `${name}=${escaped(value)}`).join('&')
}

/** A bad value stands for both the file's name and what follows its first bytes. */
function toMultipart(fields: unknown): string {
  if (fields?.constructor !== Object) return toText(fields)
  const parts = Object.entries(fields).map(([name, value]) => {
    const head = `Content-Disposition: form-data; name="${name}"; filename="${toText(value)}"`
    return `--${BOUNDARY}\r\n${head}\r\n\r\n%PDF-1.4\n${toText(value)}\r\n`
  })
  return `${parts.join('')}--${BOUNDARY}--\r\n`
}

const ENCODINGS: Record<string, { type?: string; encode(body: unknown): string | undefined }> = {
  'application/json': { encode: toJson },
  'application/x-www-form-urlencoded': { encode: toForm },
  'multipart/form-data': { type: `multipart/form-data; boundary=${BOUNDARY}`, encode: toMultipart },
}

/** Turns `{ path, query, body, headers }` into what `fetch` takes. */
export function encode(route: Route, request: unknown, token: string) {
  const { path, query, body, headers } = Object(request)
  const { method, contentType = 'application/json' } = route
  const { type = contentType, encode: encodeBody = toJson } = ENCODINGS[contentType] ?? {}
  const address = route.path.replace(/\{(\w+)\}/g, (_match, name) => escaped(path[name]))
  return {
    url: `${address}?${toForm(query)}`,
    init: {
      method,
      headers: { authorization: `Bearer ${token}`, 'content-type': type, ...headers },
      body: method === 'GET' ? undefined : encodeBody(body),
    },
  }
}
