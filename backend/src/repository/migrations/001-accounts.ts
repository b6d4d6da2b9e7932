import { sql, type Kysely } from 'kysely'
import { columnTypes } from '../database/dialect'
import { primary, required } from './columns'

export async function up(db: Kysely<unknown>): Promise<void> {
  const { key } = columnTypes(db)

  await db.schema
    .createTable('users')
    .addColumn('id', key, primary)
    .addColumn('email', key, (column) => column.notNull().unique())
    .addColumn('emailVerifiedAt', 'bigint')
    .addColumn('passwordHash', 'text')
    .addColumn('displayName', 'text', required)
    .addColumn('mode', 'text', required)
    .addColumn('defaultCurrency', 'text', required)
    .addColumn('reminderHour', 'integer', required)
    .addColumn('timeZone', 'text', required)
    .addColumn('pushToken', 'text')
    .addColumn('deletionRequestedAt', 'bigint')
    .addColumn('createdAt', 'bigint', required)
    .execute()
  await db.schema
    .createIndex('users_by_deletion')
    .on('users')
    .column('deletionRequestedAt')
    .where(sql.ref('deletionRequestedAt'), 'is not', null)
    .execute()

  await db.schema
    .createTable('sessions')
    .addColumn('tokenHash', key, primary)
    .addColumn('userId', key, (column) => column.references('users.id').onDelete('set null'))
    .addColumn('lastUsedAt', 'bigint', required)
    .addColumn('codeEnteredAt', 'bigint')
    .execute()
  await db.schema.createIndex('sessions_by_user').on('sessions').column('userId').execute()

  await db.schema
    .createTable('codes')
    .addColumn('emailHash', key, primary)
    .addColumn('codeHash', 'text', required)
    .addColumn('triesLeft', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute()

  await db.schema
    .createTable('rateLimits')
    .addColumn('keyHash', key, primary)
    .addColumn('used', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute()
}
