import type { Page } from '@dueday/api'

/** Makes a page of rows that were fetched with `limit + 1`, the extra one showing that more follow. */
export function pageOf<Row>(rows: Row[], limit: number, cursorOf: (row: Row) => string): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined
  return last === undefined
    ? { items: rows, nextCursor: null }
    : { items: rows.slice(0, limit), nextCursor: cursorOf(last) }
}
