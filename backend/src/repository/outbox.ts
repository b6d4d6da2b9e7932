import { insertMany, updateMany } from './database/bulk'
import type { Db } from './database/database'
import { isOneOf, rowClaim } from './database/dialect'
import type { OutboxRow } from './tables/alerts'

type Channel = OutboxRow['channel']

export async function insertDeliveries(db: Db, rows: OutboxRow[]): Promise<void> {
  await insertMany(db, 'outbox', rows)
}

export async function nextDeliveryAt(db: Db, channel: Channel): Promise<number | null> {
  const { at } = await db
    .selectFrom('outbox')
    .select((rows) => rows.fn.min<number | null>('nextAt').as('at'))
    .where('channel', '=', channel)
    .executeTakeFirstOrThrow()
  return at
}

export function claimDeliveries(db: Db, channel: Channel, now: number, limit: number) {
  return db
    .selectFrom('outbox')
    .selectAll()
    .where('channel', '=', channel)
    .where('nextAt', '<=', now)
    .orderBy('nextAt')
    .orderBy('id')
    .limit(limit)
    .modifyEnd(rowClaim(db, 'outbox'))
    .execute()
}

export function postponeDeliveries(db: Db, rows: Pick<OutboxRow, 'id' | 'tries' | 'nextAt'>[]) {
  return updateMany(db, 'outbox', rows)
}

export async function deleteDeliveries(db: Db, ids: string[]): Promise<void> {
  await db
    .deleteFrom('outbox')
    .where(isOneOf(db, 'id', ids))
    .execute()
}
