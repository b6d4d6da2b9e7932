import { expenseSummarySchema } from '@dueday/api'
import { sql } from 'kysely'
import type { Db } from './database/database'
import { isPostgres } from './database/dialect'
import { prepared } from './database/prepared'

const FIELDS = expenseSummarySchema.keyof().options

const AS_JSON: Record<'postgres' | 'sqlite', Record<string, string>> = {
  postgres: { autoPay: '"autoPay" = 1', attachmentIds: '"attachmentIds"::json' },
  sqlite: {
    autoPay: `json(iif("autoPay", 'true', 'false'))`,
    attachmentIds: 'json("attachmentIds")',
  },
}

/** The columns of the rows named `page`, and those rows as the text of a JSON array. */
function jsonOfPage(db: Db) {
  if (isPostgres(db)) {
    const columns = FIELDS.map(
      (field) => `${AS_JSON.postgres[field] ?? `"${field}"`} as "${field}"`,
    )
    return {
      columns,
      items: `'[' || coalesce(string_agg(row_to_json(page)::text, ','), '') || ']'`,
    }
  }
  const pairs = FIELDS.map((field) => `'${field}', ${AS_JSON.sqlite[field] ?? `"${field}"`}`)
  return {
    columns: FIELDS.map((field) => `"${field}"`),
    items: `cast(json_group_array(json_object(${pairs.join()})) as blob)`,
  }
}

const selectPage = prepared((db, ownerId: string, afterId: string, limit: string) => {
  const { columns, items } = jsonOfPage(db)
  return sql<{ items: string | Buffer; lastId: string | null; count: number }>`
    select ${sql.raw(items)} as items, max(id) as "lastId", count(*) as count
    from (
      select ${sql.raw(columns.join())} from expenses
      where "ownerId" = ${ownerId} and id > ${afterId} order by id limit ${limit}
    ) as page`
})

const selectFollowing = prepared((db, ownerId: string, afterId: string) =>
  db
    .selectFrom('expenses')
    .select('id')
    .where('ownerId', '=', ownerId)
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(sql.lit(1)),
)

/**
 * A page of summaries as the bytes of its JSON. The database writes them several times faster than
 * rows can be made into objects and back into text.
 */
export async function summaryPageJson(db: Db, ownerId: string, afterId: string, limit: number) {
  const { items = '[]', count, lastId } = (await selectPage(db, ownerId, afterId, `${limit}`)) ?? {}
  const hasMore = count === limit && lastId && (await selectFollowing(db, ownerId, lastId))
  const parts = ['{"items":', items, `,"nextCursor":${JSON.stringify(hasMore ? lastId : null)}}`]
  return Buffer.concat(parts.map((part) => (typeof part === 'string' ? Buffer.from(part) : part)))
}
