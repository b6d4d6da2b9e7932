import { sql } from 'kysely'
import type { Db } from './database/database'
import { isOneOf } from './database/dialect'

/** Counts uses in the key's current window, opening a new window if the last has ended. */
export function countUses(db: Db, keyHash: string, uses: number, now: number, windowMs: number) {
  const running = sql`"rateLimits"."expiresAt" > ${now}`
  return db
    .insertInto('rateLimits')
    .values({ keyHash, used: uses, expiresAt: now + windowMs })
    .onConflict((conflict) =>
      conflict.column('keyHash').doUpdateSet({
        used: sql`excluded.used + case when ${running} then "rateLimits".used else 0 end`,
        expiresAt: sql`case when ${running} then "rateLimits"."expiresAt" else excluded."expiresAt" end`,
      }),
    )
    .returning(['used', 'expiresAt'])
    .executeTakeFirstOrThrow()
}

export async function uncountUse(db: Db, keyHashes: string[]): Promise<void> {
  await db
    .updateTable('rateLimits')
    .set((row) => ({ used: row('used', '-', 1) }))
    .where(isOneOf(db, 'keyHash', keyHashes))
    .execute()
}
