import type { Kysely } from 'kysely'
import { columnTypes } from '../database/dialect'
import { ofUser, primary, required } from './columns'

export async function up(db: Kysely<unknown>): Promise<void> {
  const { key } = columnTypes(db)

  await db.schema
    .createTable('budgets')
    .addColumn('id', key, primary)
    .addColumn('ownerId', key, ofUser)
    .addColumn('month', key, required)
    .addColumn('currency', 'text', required)
    .addColumn('totalLimitMinor', 'bigint', required)
    .addColumn('categoryLimits', 'text', required)
    .addUniqueConstraint('budgets_by_month', ['ownerId', 'month'])
    .execute()

  await db.schema
    .createTable('budgetWatches')
    .addColumn('userId', key, (column) => ofUser(column).primaryKey())
    .addColumn('wakeAt', 'bigint')
    .addColumn('heldMonth', 'text')
    .execute()
  await db.schema
    .createIndex('budget_watches_by_wake')
    .on('budgetWatches')
    .column('wakeAt')
    .execute()
}
