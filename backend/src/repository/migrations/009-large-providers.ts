import type { Kysely } from 'kysely'
import { columnTypes, isPostgres } from '../database/dialect'
import { primary, required } from './columns'

const CUSTOMER_LISTS = {
  subscriptions_by_provider: ['providerId', 'id'],
  subscriptions_by_state: ['providerId', 'state', 'id'],
}

/** A search then reads only rows that match. PostgreSQL would rewrite the entries at each charge. */
async function addSearchTextToIndexes(db: Kysely<unknown>): Promise<void> {
  for (const [name, columns] of Object.entries(CUSTOMER_LISTS)) {
    await db.schema.dropIndex(name).execute()
    await db.schema
      .createIndex(name)
      .on('subscriptions')
      .columns([...columns, 'searchText'])
      .execute()
  }
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('payerNotices')
    .addColumn('id', columnTypes(db).key, primary)
    .addColumn('endedPlanName', 'text')
    .execute()
  // Earlier attempts had random keys, so a period under way can count from nothing.
  await db.schema
    .alterTable('subscriptions')
    .addColumn('periodAttempts', 'integer', (column) => required(column).defaultTo(0))
    .execute()
  if (!isPostgres(db)) await addSearchTextToIndexes(db)
}
