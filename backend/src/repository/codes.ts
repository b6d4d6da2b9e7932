import type { Db } from './database/database'
import type { CodeRow } from './tables/accounts'

export async function replaceCode(db: Db, code: CodeRow): Promise<void> {
  await db
    .insertInto('codes')
    .values(code)
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(code))
    .execute()
}

/** Uses up one try of the address's live code, and returns the code's hash. */
export async function spendTry(db: Db, emailHash: string, now: number) {
  const code = await db
    .updateTable('codes')
    .set((row) => ({ triesLeft: row('triesLeft', '-', 1) }))
    .where('emailHash', '=', emailHash)
    .where('triesLeft', '>', 0)
    .where('expiresAt', '>', now)
    .returning('codeHash')
    .executeTakeFirst()
  return code?.codeHash
}

export async function deleteCode(db: Db, emailHash: string): Promise<void> {
  await db.deleteFrom('codes').where('emailHash', '=', emailHash).execute()
}
