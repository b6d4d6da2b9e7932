import type { SyncRequest, SyncResponse } from '@dueday/api'
import { EMPTY_CACHE, withChanges, type Cache } from './records'

type Exchange = (cursor: number, edits: SyncRequest['edits']) => Promise<SyncResponse>

/**
 * Sends edits and follows the pages of changes to their end. Pages that came before a failure are
 * remembered, so a long catch-up on a poor connection gets further with each try.
 */
export function puller(exchange: Exchange) {
  let partial: Cache | undefined

  return async function pull(from: Cache, edits: SyncRequest['edits']) {
    // From 0 the server sends no deletions, so nothing old may be kept.
    let cache = partial ?? (from.cursor === 0 ? EMPTY_CACHE : from)
    let page = await exchange(cache.cursor, edits)
    const { refused } = page
    for (;;) {
      const { records } = page.reset ? EMPTY_CACHE : cache
      cache = { cursor: page.cursor, records: withChanges(records, page.changes) }
      partial = page.more ? cache : undefined
      if (!page.more) return { cache, refused }
      page = await exchange(cache.cursor, [])
    }
  }
}
