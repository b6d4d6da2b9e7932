import type { Kysely } from 'kysely'
import { columnTypes } from '../database/dialect'
import { primary } from './columns'

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('payerNotices')
    .addColumn('id', columnTypes(db).key, primary)
    .addColumn('endedPlanName', 'text')
    .execute()
}
