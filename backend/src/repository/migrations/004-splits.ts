import { sql, type ColumnDefinitionBuilder, type Kysely } from 'kysely'
import { columnTypes } from '../database/dialect'
import { ofUser, primary, required } from './columns'

const ofSplit = (column: ColumnDefinitionBuilder) =>
  column.notNull().references('splits.id').onDelete('cascade')

export async function up(db: Kysely<unknown>): Promise<void> {
  const { key } = columnTypes(db)
  const { schema } = db

  await schema
    .createTable('splits')
    .addColumn('id', key, primary)
    .addColumn('ownerId', key, ofUser)
    // No foreign key: what members paid outlives the expense.
    .addColumn('expenseId', key, (column) => column.notNull().unique())
    .addColumn('record', 'text', required)
    .execute()
  await schema.createIndex('splits_by_owner').on('splits').column('ownerId').execute()

  await schema
    .createTable('splitUsers')
    .addColumn('splitId', key, ofSplit)
    .addColumn('userId', key, ofUser)
    .addColumn('remindFrom', 'text', required)
    .addColumn('wakeAt', 'bigint')
    .addPrimaryKeyConstraint('split_users_key', ['splitId', 'userId'])
    .execute()
  await schema
    .createIndex('split_users_by_user')
    .on('splitUsers')
    .columns(['userId', 'splitId'])
    .execute()
  await schema
    .createIndex('split_users_by_wake')
    .on('splitUsers')
    .column('wakeAt')
    .where(sql.ref('wakeAt'), 'is not', null)
    .execute()

  await schema
    .createTable('splitInvitations')
    .addColumn('splitId', key, ofSplit)
    .addColumn('email', key, required)
    .addPrimaryKeyConstraint('split_invitations_key', ['splitId', 'email'])
    .execute()
  await schema
    .createIndex('split_invitations_by_email')
    .on('splitInvitations')
    .column('email')
    .execute()
}
