import { invalid } from '../service/refusal'
import type { Api } from './api'

// No request comes near this. A megabyte of `[` would hold up the parser for a fifth of a second.
const MAX_DEPTH = 32

function nestsTooDeeply(json: string): boolean {
  let depth = 0
  let inText = false
  for (let at = 0; at < json.length && depth <= MAX_DEPTH; at += 1) {
    const character = json[at]
    if (character === '"') inText = !inText
    else if (inText) at += character === '\\' ? 1 : 0
    else if (character === '[' || character === '{') depth += 1
    else if (character === ']' || character === '}') depth -= 1
  }
  return depth > MAX_DEPTH
}

/** Unlike Fastify's own parser, takes an empty body as none and refuses deep nesting unread. */
export function parseJsonBodies(api: Api): void {
  const parse = api.getDefaultJsonParser('error', 'error')
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      if (body === '') return done(null, undefined)
      if (nestsTooDeeply(body))
        return done(invalid({ body: `Nest at most ${MAX_DEPTH} levels deep` }))
      return parse(request, body, done)
    },
  )
}
