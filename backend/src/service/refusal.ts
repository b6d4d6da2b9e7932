export type RefusalKind =
  | 'unauthenticated'
  | 'forbidden'
  | 'not_found'
  | 'conflict'
  | 'too_large'
  | 'invalid'
  | 'rate_limited'
  | 'unavailable'

/** A request that the rules turn down. Its message is shown to the user. */
export class Refusal extends Error {
  /** Where it is known when another try can succeed. */
  retryAfterMs?: number

  constructor(
    readonly kind: RefusalKind,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message)
  }

  toJSON() {
    return { code: this.code, message: this.message, fields: this.fields }
  }
}

/** Also the answer for another user's record, so that ids reveal nothing. */
export function notFound(what: string): Refusal {
  return new Refusal('not_found', 'not_found', `There is no such ${what}`)
}

export function conflict(code: string, message: string, fields?: Record<string, string>): Refusal {
  return new Refusal('conflict', code, message, fields)
}

export function invalid(fields: Record<string, string>): Refusal {
  return new Refusal('invalid', 'invalid', Object.values(fields)[0] ?? 'Check the fields', fields)
}

const MAX_REPORTED_FIELDS = 50
// Paths and messages can quote the input, as with a map's unknown keys.
const clip = (text: string) => (text.length > 200 ? `${text.slice(0, 200)}…` : text)

/** The first message for each field, from a schema's issues. */
export function invalidInput(issues: { path: PropertyKey[]; message: string }[]): Refusal {
  const reported = issues.slice(0, MAX_REPORTED_FIELDS)
  const fields = new Map<string, string>()
  for (const { path, message } of reported) {
    const field = clip(path.join('.')) || 'body'
    if (!fields.has(field)) fields.set(field, clip(message))
  }
  return invalid(Object.fromEntries(fields))
}
