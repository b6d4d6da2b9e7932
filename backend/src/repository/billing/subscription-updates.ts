import { sql } from 'kysely'
import { updateMany } from '../database/bulk'
import type { Db } from '../database/database'
import type { SubscriptionRow } from '../tables/billing'

export interface Revision {
  before: SubscriptionRow
  after: SubscriptionRow
}

function difference({ before, after }: Revision) {
  const row: Partial<Record<keyof SubscriptionRow, unknown>> = { id: after.id }
  let column: keyof SubscriptionRow
  for (column in after) if (after[column] !== before[column]) row[column] = after[column]
  return row as Partial<SubscriptionRow> & { id: string }
}

/**
 * One statement for each set of changed columns. Naming a column costs SQLite its index entries,
 * even where the value stays.
 */
export async function updateSubscriptions(db: Db, revisions: Iterable<Revision>): Promise<void> {
  const byColumns = new Map<string, { id: string }[]>()
  for (const row of Array.from(revisions, difference)) {
    const columns = Object.keys(row).join()
    const alike = byColumns.get(columns) ?? []
    alike.push(row)
    byColumns.set(columns, alike)
  }
  byColumns.delete('id')
  for (const rows of byColumns.values()) await updateMany(db, 'subscriptions', rows)
}

/** Ends all of a provider's live subscriptions, leaving each only its business with the gateway. */
export async function endSubscriptionsOf(
  db: Db,
  providerId: string,
  ending: Partial<SubscriptionRow> & { endedAt: number },
): Promise<void> {
  const gatewayAt = sql<number>`coalesce("gatewayAt", ${ending.endedAt})`
  await db
    .updateTable('subscriptions')
    .set({ ...ending, gatewayAt, dueAt: gatewayAt })
    .where('providerId', '=', providerId)
    .where('endedAt', 'is', null)
    .execute()
}

export type PayerColumns = Pick<
  SubscriptionRow,
  'payerUserId' | 'payerEmail' | 'payerName' | 'searchText'
>

export async function setPayer(db: Db, payerUserId: string, columns: PayerColumns): Promise<void> {
  await db
    .updateTable('subscriptions')
    .set(columns)
    .where('payerUserId', '=', payerUserId)
    .execute()
}
