import type { Kysely } from 'kysely'
import { columnTypes } from '../database/dialect'
import { ofUser, primary, required } from './columns'

export async function up(db: Kysely<unknown>): Promise<void> {
  const { key } = columnTypes(db)

  await db.schema
    .createTable('notifications')
    .addColumn('id', key, primary)
    .addColumn('userId', key, ofUser)
    .addColumn('day', key, required)
    .addColumn('slot', key, required)
    .addColumn('type', 'text', required)
    .addColumn('topic', 'text', required)
    .addColumn('refId', 'text', required)
    .addColumn('keys', 'text', required)
    .addColumn('message', 'text', required)
    .addColumn('params', 'text', required)
    .addColumn('sentAt', 'bigint', required)
    .addColumn('read', 'integer', required)
    .addUniqueConstraint('notifications_one_a_day', ['userId', 'day', 'slot'])
    .execute()

  await db.schema
    .createTable('alertedOccasions')
    .addColumn('userId', key, ofUser)
    .addColumn('key', key, required)
    .addPrimaryKeyConstraint('alerted_occasions_key', ['userId', 'key'])
    .execute()

  await db.schema
    .createTable('outbox')
    .addColumn('id', key, primary)
    .addColumn('channel', 'text', required)
    .addColumn('recipient', 'text', required)
    .addColumn('payload', 'text', required)
    .addColumn('tries', 'integer', required)
    .addColumn('nextAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute()
  await db.schema
    .createIndex('outbox_by_next')
    .on('outbox')
    .columns(['channel', 'nextAt', 'id'])
    .execute()
}
