import type { CustomerQuery, Page, PageQuery, Subscription, SubscriptionDetail } from '@dueday/api'
import { listAttempts } from '../../repository/billing/attempts'
import { findProviderOf } from '../../repository/billing/providers'
import {
  findSubscription,
  findSubscriptions,
  listSubscriptions,
  type SubscriptionFilter,
} from '../../repository/billing/subscriptions'
import type { Db } from '../../repository/database/database'
import type { UserRow } from '../../repository/tables/accounts'
import type { Context } from '../context'
import { pageOf } from '../paging'
import { notFound } from '../refusal'
import { foldForSearch } from './customer-search'
import { detailView, subscriptionView } from './views'

export async function readSubscription(
  { db }: Context,
  side: 'payerUserId' | 'providerUserId',
  userId: string,
  id: string,
): Promise<SubscriptionDetail> {
  const record = await findSubscription(db, id)
  if (record?.[side] !== userId) throw notFound('subscription')
  return detailView(record, await listAttempts(db, id))
}

async function pageSubscriptions(db: Db, filter: SubscriptionFilter, query: PageQuery) {
  const records = await listSubscriptions(db, {
    ...filter,
    before: query.cursor,
    limit: query.limit + 1,
  })
  return pageOf(records.map(subscriptionView), query.limit, ({ id }) => id)
}

export function pageOwnSubscriptions({ db }: Context, payerUserId: string, query: PageQuery) {
  return pageSubscriptions(db, { payerUserId }, query)
}

export async function pageCustomers(
  { db }: Context,
  userId: string,
  query: CustomerQuery,
): Promise<Page<Subscription>> {
  const provider = await findProviderOf(db, userId)
  if (!provider) return { items: [], nextCursor: null }
  const search = foldForSearch(query.search ?? '')
  return pageSubscriptions(db, { providerId: provider.id, state: query.state, search }, query)
}

/** All that a user pays or has paid providers for, as the shared rules read it. */
export async function loadSubscriptions(db: Db, payerUserId: string): Promise<Subscription[]> {
  return (await listSubscriptions(db, { payerUserId })).map(subscriptionView)
}

export async function subscriptionFeed({ db }: Context, payer: UserRow, ids: string[]) {
  const records = await findSubscriptions(db, ids)
  return records.filter(({ payerUserId }) => payerUserId === payer.id).map(subscriptionView)
}
