import { sql, type Kysely } from 'kysely'
import { columnTypes } from '../database/dialect'
import { ofUser, primary, required } from './columns'

export async function up(db: Kysely<unknown>): Promise<void> {
  const { key } = columnTypes(db)

  await db.schema
    .createTable('expenses')
    .addColumn('id', key, primary)
    .addColumn('ownerId', key, ofUser)
    .addColumn('name', 'text', required)
    .addColumn('amountMinor', 'bigint', required)
    .addColumn('currency', 'text', required)
    .addColumn('cycle', 'text', required)
    .addColumn('customDays', 'integer')
    .addColumn('startDate', 'text', required)
    .addColumn('trialEndDate', 'text')
    .addColumn('category', 'text', required)
    .addColumn('reminderLeadDays', 'integer', required)
    .addColumn('status', 'text', required)
    .addColumn('autoPay', 'integer', required)
    .addColumn('nextDueDate', 'text')
    .addColumn('remindFrom', 'text', required)
    .addColumn('wakeAt', 'bigint')
    .addColumn('attachmentIds', 'text', (column) => column.notNull().defaultTo('[]'))
    .addColumn('note', 'text')
    .addColumn('history', 'text', required)
    .execute()
  await db.schema
    .createIndex('expenses_by_owner')
    .on('expenses')
    .columns(['ownerId', 'id'])
    .execute()
  await db.schema
    .createIndex('expenses_by_wake')
    .on('expenses')
    .column('wakeAt')
    .where(sql.ref('wakeAt'), 'is not', null)
    .execute()

  await db.schema
    .createTable('changeCounters')
    .addColumn('userId', key, (column) => ofUser(column).primaryKey())
    .addColumn('counter', 'bigint', required)
    .execute()

  await db.schema
    .createTable('changes')
    .addColumn('userId', key, ofUser)
    .addColumn('kind', key, required)
    .addColumn('recordId', key, required)
    .addColumn('counter', 'bigint', required)
    .addPrimaryKeyConstraint('changes_key', ['userId', 'kind', 'recordId'])
    .execute()
  await db.schema
    .createIndex('changes_by_counter')
    .on('changes')
    .columns(['userId', 'counter'])
    .execute()

  await db.schema
    .createTable('appliedEdits')
    .addColumn('userId', key, ofUser)
    .addColumn('editId', key, required)
    .addPrimaryKeyConstraint('applied_edits_key', ['userId', 'editId'])
    .execute()
}
