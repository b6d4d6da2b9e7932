import type { Kysely } from 'kysely'
import { columnTypes } from '../database/dialect'
import { ofUser, primary, required } from './columns'

export async function up(db: Kysely<unknown>): Promise<void> {
  const { key, bytes } = columnTypes(db)

  await db.schema
    .createTable('attachments')
    .addColumn('id', key, primary)
    .addColumn('ownerId', key, ofUser)
    .addColumn('expenseId', key, required)
    .addColumn('name', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('mime', 'text', required)
    .addColumn('sizeBytes', 'integer', required)
    .addColumn('storageKey', key, required)
    .execute()
  await db.schema
    .createIndex('attachments_by_owner')
    .on('attachments')
    .columns(['ownerId', 'expenseId'])
    .execute()

  await db.schema
    .createTable('storedFiles')
    .addColumn('key', key, primary)
    .addColumn('bytes', bytes, required)
    .execute()
}
