import { insertMany } from './database/bulk'
import type { Db } from './database/database'
import { isOneOf } from './database/dialect'

export async function findAppliedEdits(db: Db, userId: string, editIds: string[]) {
  const rows = await db
    .selectFrom('appliedEdits')
    .select('editId')
    .where('userId', '=', userId)
    .where(isOneOf(db, 'editId', editIds))
    .execute()
  return new Set(rows.map(({ editId }) => editId))
}

export async function insertAppliedEdits(db: Db, userId: string, editIds: string[]): Promise<void> {
  const rows = editIds.map((editId) => ({ userId, editId }))
  await insertMany(db, 'appliedEdits', rows)
}
