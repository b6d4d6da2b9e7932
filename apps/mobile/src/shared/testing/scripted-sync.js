/**
 * Replaces `fetch` with a server that answers each sync with the changes given to `send`, and is
 * unreachable for any request that carries edits unless `acceptsEdits` is set.
 */
export function scriptedSync() {
  let cursor = 0
  let changes = {}
  const server = {
    requests: [],
    acceptsEdits: false,
    refuse: undefined,
    /** A status and a body to answer everything with. */
    failure: undefined,
    send(kind, ...saved) {
      changes[kind] = { saved, removed: [] }
    },
  }
  global.fetch = async (request) => {
    const body = JSON.parse((await request.text()) || '{}')
    const path = new URL(request.url).pathname
    server.requests.push({ path, body, authorization: request.headers.get('Authorization') })
    const [status, answer] = server.failure ?? [200, path === '/sync' ? sync(body) : body]
    return new Response(JSON.stringify(answer), { status })
  }

  function sync({ edits }) {
    if (edits.length > 0 && !server.acceptsEdits) throw new TypeError('Network request failed')
    const refused = server.refuse ? edits.map(({ id }) => ({ id, error: server.refuse })) : []
    const answer = { now: Date.now(), refused, changes, cursor: (cursor += 1), more: false }
    changes = {}
    return answer
  }
  return server
}
