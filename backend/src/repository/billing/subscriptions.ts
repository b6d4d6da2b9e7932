import type { SubscriptionState } from '@dueday/domain'
import { sql } from 'kysely'
import type { Db } from '../database/database'
import { isOneOf, rowLock, rowClaim } from '../database/dialect'
import type { SubscriptionRow } from '../tables/billing'

/** A subscription with the names that its alerts use and the clocks that they follow. */
export interface SubscriptionRecord extends SubscriptionRow {
  planName: string
  businessName: string
  providerUserId: string | null
  providerZone: string
  payerZone: string
  reminderHour: number
}

const selectIds = (db: Db) => db.selectFrom('subscriptions').select('id')

async function idsOf(query: ReturnType<typeof selectIds>): Promise<string[]> {
  return (await query.execute()).map(({ id }) => id)
}

function selectRecords(db: Db) {
  return db
    .selectFrom('subscriptions')
    .innerJoin('plans', 'plans.id', 'subscriptions.planId')
    .innerJoin('providers', 'providers.id', 'subscriptions.providerId')
    .leftJoin('users as owner', 'owner.id', 'providers.userId')
    .leftJoin('users as payer', 'payer.id', 'subscriptions.payerUserId')
    .selectAll('subscriptions')
    .select(({ fn }) => [
      'plans.name as planName',
      'providers.businessName',
      'providers.userId as providerUserId',
      fn.coalesce('owner.timeZone', 'subscriptions.anchorZone').as('providerZone'),
      fn.coalesce('payer.timeZone', 'subscriptions.anchorZone').as('payerZone'),
      fn.coalesce('payer.reminderHour', sql.lit(0)).as('reminderHour'),
    ])
}

/** In the order of `ids`. */
export async function findSubscriptions(db: Db, ids: string[]): Promise<SubscriptionRecord[]> {
  if (ids.length === 0) return []
  const records = await selectRecords(db)
    .where(isOneOf(db, 'subscriptions.id', ids))
    .execute()
  const byId = new Map(records.map((record) => [record.id, record]))
  return ids.flatMap((id) => byId.get(id) ?? [])
}

export async function findSubscription(db: Db, id: string) {
  return (await findSubscriptions(db, [id])).at(0)
}

export async function lockSubscriptions(db: Db, ids: string[]): Promise<SubscriptionRecord[]> {
  if (ids.length === 0) return []
  const query = selectIds(db)
    .where(isOneOf(db, 'id', ids))
    .orderBy('id')
  return findSubscriptions(db, await idsOf(query.modifyEnd(rowLock(db, 'subscriptions'))))
}

export async function lockSubscriptionsOf(db: Db, payerUserId: string) {
  return lockSubscriptions(db, await listSubscriptionIds(db, { payerUserId }))
}

export async function lockDueSubscriptions(db: Db, now: number, limit: number) {
  const query = selectIds(db).where('dueAt', '<=', now).orderBy('dueAt').limit(limit)
  return findSubscriptions(db, await idsOf(query.modifyEnd(rowClaim(db, 'subscriptions'))))
}

export interface SubscriptionFilter {
  payerUserId?: string
  providerId?: string
  planId?: string
  state?: SubscriptionState
  /** Already folded as `searchText` is. */
  search?: string
  before?: string
  limit?: number
}

/** Newest first. */
function listSubscriptionIds(db: Db, filter: SubscriptionFilter): Promise<string[]> {
  const { payerUserId, providerId, planId, state, search, before, limit } = filter
  let query = selectIds(db).orderBy('id', 'desc')
  if (payerUserId) query = query.where('payerUserId', '=', payerUserId)
  if (providerId) query = query.where('providerId', '=', providerId)
  if (planId) query = query.where('planId', '=', planId)
  if (state) query = query.where('state', '=', state)
  if (before) query = query.where('id', '<', before)
  if (limit) query = query.limit(limit)
  if (search) {
    const pattern = `%${search.replace(/[!%_]/g, '!$&')}%`
    query = query.where('searchText', 'like', sql<string>`${pattern} escape '!'`)
  }
  return idsOf(query)
}

export async function listSubscriptions(db: Db, filter: SubscriptionFilter) {
  return findSubscriptions(db, await listSubscriptionIds(db, filter))
}

export async function listComingRetries(db: Db, providerId: string, limit: number) {
  // The state is written out so that the partial index applies.
  const query = selectIds(db)
    .where('providerId', '=', providerId)
    .where('state', '=', sql.lit('past_due'))
  return findSubscriptions(db, await idsOf(query.orderBy('nextChargeAt').limit(limit)))
}

export async function insertSubscription(
  db: Db,
  row: SubscriptionRow,
): Promise<SubscriptionRecord> {
  await db.insertInto('subscriptions').values(row).execute()
  return selectRecords(db).where('subscriptions.id', '=', row.id).executeTakeFirstOrThrow()
}
